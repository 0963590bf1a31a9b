import AppText from '../../components/AppText';
import ScrollPage from '../../components/ScrollPage';
import {useScene} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import LanguageNote from './LanguageNote';
import LessonList from './LessonList';

const NoteScreen = ({navigation}) => {
  const t = useTranslator();
  const scene = useScene();
  return (
    <ScrollPage title={t('stage.note')} onClose={navigation.goBack}>
      {scene.phrase.register === 'casual' && (
        <AppText centred size={14} tone="quiet">
          {t('note.casual')}
        </AppText>
      )}
      {scene.rows.map((row, index) => (
        <LanguageNote
          key={row.lang}
          row={row}
          isBase={index === 0}
          note={scene.phrase.notes[row.lang]}
        />
      ))}
      <LessonList scene={scene} />
    </ScrollPage>
  );
};

export default NoteScreen;
