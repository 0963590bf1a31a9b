import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import LanguageTag from '../../../components/LanguageTag';
import Touchable from '../../../components/Touchable';
import {useTranslator} from '../../../hooks/useTranslator';
import {createChipDrag} from './createChipDrag';

const LayerChip = ({lang, isBase, isLifted, column}) => {
  const t = useTranslator();
  const drag = useMemo(
    () => createChipDrag(lang, column).enabled(!isBase),
    [lang, column, isBase],
  );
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
            column.current.onOpen({kind: isBase ? 'base' : 'menu', lang})
          }>
          <LanguageTag
            lang={lang}
            isBase={isBase}
            fill={isLifted ? 'accent' : undefined}
          />
        </Touchable>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {paddingLeft: 4},
});

export default memo(LayerChip);
