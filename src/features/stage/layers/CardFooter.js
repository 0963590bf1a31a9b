import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {leafCorners, RADIUS} from '../../../config/look';
import {useTranslator} from '../../../hooks/useTranslator';
import EmptySpace from '../EmptySpace';
import {CARD_FOOTER_HEIGHT, MAX_CONTROL_SCALE} from '../controlSizes';

const CardFooter = ({hasLayers, onAdd}) => {
  const t = useTranslator();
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
        testID="add-layer"
        fill={hasLayers ? 'tile' : 'accent'}
        style={styles.button}
        onPress={onAdd}>
        <AppText
          bold
          tone={hasLayers ? 'text' : 'onAccent'}
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
          {t('stage.addLayer')}
        </AppText>
      </Touchable>
    </EmptySpace>
  );
};

const styles = StyleSheet.create({
  footer: {height: CARD_FOOTER_HEIGHT, alignItems: 'center', paddingTop: 2},
  invitation: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: CARD_FOOTER_HEIGHT + 10,
  },
  button: {paddingHorizontal: 28, ...leafCorners(RADIUS.tile)},
});

export default CardFooter;
