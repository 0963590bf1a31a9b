import {StyleSheet, View} from 'react-native';
import {useThreadColours} from '../../../hooks/usePalette';
import {isConceptLit, isWordLit} from '../../../lessons/isolation';
import GapCircle from './GapCircle';
import Threads from './Threads';
import Word from './Word';

/**
 * Words, circles and threads from one layout. Without `onPick` it is a still
 * picture, with no buttons and no test ids.
 */
const Picture = ({scene, layout, isolation, onPick}) => {
  const colours = useThreadColours(scene.phrase);
  const {rows, width, height} = layout;
  return (
    <View style={[styles.picture, {width, height}]}>
      <Threads
        layout={layout}
        colours={colours}
        isolation={isolation}
        isStill={!onPick}
      />
      {rows.flatMap((row, rowIndex) =>
        row.items.map(item =>
          item.token ? (
            <Word
              key={`${row.lang}-${item.tokenIndex}`}
              layout={layout}
              rowIndex={rowIndex}
              item={item}
              isLit={isWordLit(isolation, row.lang, item)}
              onPick={onPick}
            />
          ) : (
            <GapCircle
              key={`${row.lang}-${item.conceptId}`}
              scene={scene}
              row={row}
              item={item}
              type={layout.type}
              colour={colours[item.conceptId]}
              isLit={isConceptLit(isolation, item.conceptId)}
              onPick={onPick}
            />
          ),
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The slack round the outer words must not add to what can be panned.
  picture: {overflow: 'hidden'},
});

export default Picture;
