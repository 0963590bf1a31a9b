import {memo} from 'react';
import {ScrollView} from 'react-native';
import {spokenWord, spotCause} from '../../alignment/wording';
import {useTranslator} from '../../store/useTranslator';
import Blank from './Blank';
import GapCircle from './GapCircle';
import Threads from './Threads';
import {useThreadColours} from './useThreadColours';
import Word from './Word';

/** Words, circles and threads from one layout, which pan together if wide. */
const Picture = ({scene, layout}) => {
  const t = useTranslator();
  const colours = useThreadColours(scene.phrase);
  const {rows, type, width, height} = layout;

  const gapLabel = ({lang}, {conceptId}) =>
    spotCause(scene, {kind: 'gap', lang, conceptIds: [conceptId]}, t);

  return (
    <ScrollView horizontal persistentScrollbar alwaysBounceHorizontal={false}>
      <Blank testID="picture" style={{width, height}}>
        <Threads layout={layout} colours={colours} />
        {rows.flatMap((row, rowIndex) =>
          row.items.map(item =>
            item.token ? (
              <Word
                key={`${row.lang}-${item.tokenIndex}`}
                row={row}
                item={item}
                type={type}
                label={spokenWord(rows, rowIndex, item.token, t)}
              />
            ) : (
              <GapCircle
                key={`${row.lang}-gap-${item.conceptId}`}
                row={row}
                item={item}
                type={type}
                colour={colours[item.conceptId]}
                label={gapLabel(row, item)}
              />
            ),
          ),
        )}
      </Blank>
    </ScrollView>
  );
};

export default memo(Picture);
