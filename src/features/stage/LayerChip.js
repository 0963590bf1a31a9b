import {Animated, StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import LanguageTag from '../../components/LanguageTag';
import Touchable from '../../components/Touchable';
import {TOUCH_TARGET} from '../../config/look';
import {useTranslator} from '../../store/useTranslator';
import {useChipGesture} from './useChipGesture';

const LayerChip = ({lang, rowIndex, rows, isLifted, onHold, onOpen}) => {
  const t = useTranslator();
  const isBase = rowIndex === 0;
  const openMenu = () => onOpen({kind: isBase ? 'base' : 'menu', lang});
  const {gesture, lift} = useChipGesture({
    lang,
    rowIndex,
    rows,
    onHold,
    openMenu,
  });
  const {middle} = rows.find(row => row.lang === lang);
  const place = {top: isLifted ? lift.y : middle};

  return (
    <GestureDetector gesture={gesture.enabled(!isBase)}>
      <Animated.View
        collapsable={false}
        style={[styles.chip, isLifted && styles.lifted, place]}>
        <Touchable
          testID={`chip-${lang}`}
          aria-label={t(isBase ? 'stage.baseChip' : 'stage.layerChip', {
            language: t.languageTitle(lang),
          })}
          style={styles.target}
          onPress={openMenu}>
          <LanguageTag
            lang={lang}
            isBase={isBase}
            fill={isLifted ? 'accent' : undefined}
          />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  chip: {position: 'absolute', left: 0, marginTop: -TOUCH_TARGET / 2},
  lifted: {zIndex: 1, transform: [{scale: 1.15}]},
  target: {paddingLeft: 4},
});

export default LayerChip;
