import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useTranslator} from '../../../hooks/useTranslator';
import {MAX_CONTROL_SCALE} from '../controlSizes';
import {takeOffer} from '../layers/stackActions';
import PillButton from './PillButton';

/** Says what a change did to the stack, with one tap to amend it. */
const OfferLine = ({offer, height}) => {
  const t = useTranslator();
  const {kind, before} = offer;
  const text = t(`offer.${kind}`, {language: t.languageTitle(before.baseLang)});
  useAnnouncement(text);
  return (
    <View testID="offer" style={[styles.line, {height}]}>
      <AppText
        size={13}
        leading={1.15}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        style={styles.text}>
        {text}
      </AppText>
      {kind !== 'noTangle' && (
        <PillButton
          testID="take-offer"
          fill="accent"
          label={t(`offer.${kind}.action`)}
          onPress={() => takeOffer(offer)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
  },
  text: {flex: 1},
});

export default OfferLine;
