import ScrollPage from '../../components/ScrollPage';
import {useScene} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import LanguageNote from './LanguageNote';
import SpotList from './SpotList';

const NoteScreen = ({navigation}) => {
  const t = useTranslator();
  const scene = useScene();
  return (
    <ScrollPage title={t('stage.note')} onClose={navigation.goBack}>
      {scene.rows.map((row, index) => (
        <LanguageNote
          key={row.lang}
          row={row}
          isBase={index === 0}
          note={scene.phrase.notes[row.lang]}
        />
      ))}
      <SpotList scene={scene} />
    </ScrollPage>
  );
};

export default NoteScreen;
