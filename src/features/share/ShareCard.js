import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Sentence from '../../components/Sentence';
import {APP_NAME} from '../../config/app';
import {LANGUAGE_CODES} from '../../config/languages';
import {RADIUS} from '../../config/look';
import {listingOf, rowsOf} from '../../data/catalogue';
import {inLanguage} from '../../strings/translator';
import {useSettings} from '../../store/settingsStore';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

/** The exported picture. Its square ground leaves no corner transparent. */
const ShareCard = ({ref, phrase}) => {
  const t = useTranslator();
  const palette = usePalette();
  const baseLang = useSettings(state => state.baseLang);
  const langs = [...new Set([baseLang, ...LANGUAGE_CODES])];
  return (
    <View
      ref={ref}
      testID="card"
      collapsable={false}
      style={[styles.ground, {backgroundColor: palette.page}]}>
      <View style={[styles.card, {backgroundColor: palette.card}]}>
        <View style={styles.masthead}>
          <AppText bold size={20} allowFontScaling={false}>
            {inLanguage(listingOf(phrase.id).theme.names, t.lang)}
          </AppText>
          <AppText size={13} tone="quiet" allowFontScaling={false}>
            {APP_NAME}
          </AppText>
        </View>
        {rowsOf(phrase, langs).map(row => (
          <Sentence
            key={row.lang}
            row={row}
            size={16}
            isBase={row.lang === baseLang}
            allowFontScaling={false}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {padding: 12, marginHorizontal: -12},
  card: {gap: 16, padding: 20, borderRadius: RADIUS.card},
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ShareCard;
