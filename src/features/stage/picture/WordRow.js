import {StyleSheet, View} from 'react-native';
import {spokenWord, spotCause} from '../../../alignment/wording';
import {useTranslator} from '../../../hooks/useTranslator';
import GapCircle from './GapCircle';
import Word from './Word';

const WordRow = ({scene, layout: {rows, type}, rowIndex, colours}) => {
  const t = useTranslator();
  const row = rows[rowIndex];
  const gapLabel = conceptId =>
    spotCause(scene, {kind: 'gap', lang: row.lang, conceptIds: [conceptId]}, t);
  return (
    <View style={[styles.row, row.target]}>
      {row.items.map(item =>
        item.token ? (
          <Word
            key={item.tokenIndex}
            {...{row, item, type}}
            label={spokenWord(rows, rowIndex, item.token, t)}
          />
        ) : (
          <GapCircle
            key={`gap-${item.conceptId}`}
            {...{row, item, type}}
            colour={colours[item.conceptId]}
            label={gapLabel(item.conceptId)}
          />
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
});

export default WordRow;
