import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {leafCorners, RADIUS} from '../../../config/look';
import {useTranslator} from '../../../hooks/useTranslator';
import {useStage} from '../../../store/stageStore';
import {CARD_FOOTER_HEIGHT, MAX_CONTROL_SCALE} from '../controlSizes';
import EmptySpace from '../EmptySpace';

/** Adds a layer, or leads back from a comparison to all of them. */
const CardFooter = ({hasLayers}) => {
  const t = useTranslator();
  const isComparing = useStage(state => state.comparedLang !== null);
  const {compare, showLayerDialog} = useStage.getState();
  const isUrgent = isComparing || !hasLayers;
  return (
    <EmptySpace style={styles.footer}>
      {!hasLayers && (
        <AppText
          centred
          tone="quiet"
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          style={styles.invitation}>
          {t('stage.noLayers')}
        </AppText>
      )}
      <Touchable
        testID={isComparing ? 'end-compare' : 'add-layer'}
        fill={isUrgent ? 'accent' : 'tile'}
        style={styles.button}
        onPress={() =>
          isComparing ? compare(null) : showLayerDialog({step: 'add'})
        }>
        {isComparing && <Icon name="left" size={18} tone="onAccent" />}
        <AppText
          bold
          size={15}
          tone={isUrgent ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
          {t(isComparing ? 'stage.endCompare' : 'stage.addLayer')}
        </AppText>
      </Touchable>
    </EmptySpace>
  );
};

const styles = StyleSheet.create({
  footer: {height: CARD_FOOTER_HEIGHT, alignItems: 'center'},
  invitation: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: CARD_FOOTER_HEIGHT + 10,
  },
  button: {gap: 4, paddingHorizontal: 24, ...leafCorners(RADIUS.tile)},
});

export default memo(CardFooter);
