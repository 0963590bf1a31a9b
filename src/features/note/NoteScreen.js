import {useDeferredValue} from 'react';
import AppText from '../../components/AppText';
import ScrollPage from '../../components/ScrollPage';
import {useScene} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import LanguageNote from './LanguageNote';
import LessonList from './LessonList';

// As many notes as a phone shows at once. The rest follow a frame later.
const FIRST_NOTES = 3;

const NoteScreen = ({navigation}) => {
  const t = useTranslator();
  const scene = useScene();
  const isWhole = useDeferredValue(true, false);
  const rows = isWhole ? scene.rows : scene.rows.slice(0, FIRST_NOTES);
  return (
    <ScrollPage title={t('stage.note')} onClose={navigation.goBack}>
      {scene.phrase.register === 'casual' && (
        <AppText centred size={14} tone="quiet">
          {t('note.casual')}
        </AppText>
      )}
      {rows.map((row, index) => (
        <LanguageNote
          key={row.lang}
          row={row}
          isBase={index === 0}
          note={scene.phrase.notes[row.lang]}
        />
      ))}
      {isWhole && <LessonList scene={scene} />}
    </ScrollPage>
  );
};

export default NoteScreen;
