import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {APP_NAME} from '../../config/app';
import {RADIUS} from '../../config/look';
import {CARD_MARGIN} from '../../config/stageMetrics';
import {listingOf} from '../../data/catalogue';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import {inLanguage} from '../../strings/translator';

/** The exported picture. Its square ground leaves no corner transparent. */
const ShareCard = ({ref, phraseId, width, children}) => {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <View
      ref={ref}
      testID="card"
      collapsable={false}
      style={[styles.ground, {backgroundColor: palette.page}]}>
      <View style={[styles.card, {width, backgroundColor: palette.card}]}>
        <View style={styles.masthead}>
          <AppText bold size={20} allowFontScaling={false}>
            {inLanguage(listingOf(phraseId).theme.names, t.lang)}
          </AppText>
          <AppText size={13} tone="quiet" allowFontScaling={false}>
            {APP_NAME}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {alignSelf: 'center', padding: CARD_MARGIN},
  card: {paddingVertical: 20, borderRadius: RADIUS.card},
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
  },
});

export default ShareCard;
