import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import LanguageTag from '../../../components/LanguageTag';
import Touchable from '../../../components/Touchable';
import {useTranslator} from '../../../hooks/useTranslator';
import {useStage} from '../../../store/stageStore';

const LayerChip = ({lang, isBase, gestureFor}) => {
  const t = useTranslator();
  const isCompared = useStage(state => state.comparedLang === lang);
  const canDrag = !isBase && !isCompared;
  const drag = useMemo(
    () => gestureFor(lang).enabled(canDrag),
    [gestureFor, lang, canDrag],
  );
  const layerStep = isCompared ? 'compare' : 'menu';
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Touchable
          testID={`chip-${lang}`}
          aria-label={t(isBase ? 'stage.baseChip' : 'stage.layerChip', {
            language: t.languageTitle(lang),
          })}
          style={styles.target}
          onPress={() =>
            useStage
              .getState()
              .showLayerDialog({step: isBase ? 'base' : layerStep, lang})
          }>
          <LanguageTag hasMenu lang={lang} isBase={isBase} />
        </Touchable>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {paddingLeft: 3},
});

export default memo(LayerChip);
