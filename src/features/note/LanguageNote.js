import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Sentence from '../../components/Sentence';
import {RADIUS} from '../../config/look';
import {inLanguage} from '../../strings/translator';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const LanguageNote = ({row, isBase, note}) => {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <Card testID={`note-${row.lang}`}>
      <Sentence row={row} isBase={isBase} />
      <View style={[styles.literal, {backgroundColor: palette.tile}]}>
        <AppText size={12} tone="quiet">
          {t('note.literal')}
        </AppText>
        <AppText lang="en" size={15}>
          {note.literal}
        </AppText>
      </View>
      <AppText lang={note.explanations[t.lang] ? t.lang : 'en'}>
        {inLanguage(note.explanations, t.lang)}
      </AppText>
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

export default LanguageNote;
