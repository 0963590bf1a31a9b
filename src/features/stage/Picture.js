import {memo} from 'react';
import {ScrollView} from 'react-native';
import {spokenWord, spotCause} from '../../alignment/wording';
import {usePalette} from '../../store/usePalette';
import {useTranslator} from '../../store/useTranslator';
import Blank from './Blank';
import GapCircle from './GapCircle';
import Threads from './Threads';
import Word from './Word';

/** Words, circles and threads from one layout, which pan together if wide. */
const Picture = ({scene, layout}) => {
  const t = useTranslator();
  const palette = usePalette();
  const {rows, type, width, height} = layout;
  const colours = Object.fromEntries(
    scene.phrase.concepts.map(({id, order}) => [id, palette.threads[order]]),
  );

  const gapLabel = ({lang}, {conceptId}) =>
    spotCause(scene, {kind: 'gap', lang, conceptIds: [conceptId]}, t);

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false}>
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
