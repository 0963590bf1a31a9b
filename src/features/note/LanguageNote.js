import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Sentence from '../../components/Sentence';
import {RADIUS} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import {grammarHelp} from '../../lessons/describeWord';

const LanguageNote = ({row, isBase, note}) => {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <Card testID={`note-${row.lang}`}>
      <Sentence row={row} isBase={isBase} />
      {/* A sentence in the reader's own language would only repeat itself. */}
      {row.lang !== t.lang && (
        <View style={[styles.literal, {backgroundColor: palette.tile}]}>
          <AppText size={12} tone="quiet">
            {t('note.literal')}
          </AppText>
          <AppText size={15}>{note.literal}</AppText>
          {grammarHelp(row.tokens, t).map(help => (
            <AppText key={help} size={13} tone="quiet">
              {help}
            </AppText>
          ))}
        </View>
      )}
      <AppText>{note.explanation}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  literal: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
});

export default memo(LanguageNote);
