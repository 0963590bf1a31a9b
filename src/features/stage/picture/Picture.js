import {StyleSheet, View} from 'react-native';
import {DIMMED_OPACITY} from '../../../config/look';
import {useThreadColours} from '../../../hooks/usePalette';
import {isItemLit} from '../../../lessons/isolation';
import GapCircle from './GapCircle';
import {Dimming} from './lettering';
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
        row.items.map(item => (
          <Dimming
            key={`${row.lang}-${item.tokenIndex ?? item.conceptId}`}
            opacity={isItemLit(isolation, row.lang, item) ? 1 : DIMMED_OPACITY}>
            {item.token ? (
              <Word
                layout={layout}
                rowIndex={rowIndex}
                item={item}
                onPick={onPick}
              />
            ) : (
              <GapCircle
                scene={scene}
                row={row}
                item={item}
                type={layout.type}
                colour={colours[item.conceptId]}
                onPick={onPick}
              />
            )}
          </Dimming>
        )),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The slack round the outer words must not add to what can be panned.
  picture: {overflow: 'hidden'},
});

export default Picture;
