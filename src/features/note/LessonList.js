import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import LessonLine from '../../components/LessonLine';
import {useThreadColours} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const KINDS = ['trap', 'crossing', 'merge', 'gap'];

const LessonList = ({scene}) => {
  const t = useTranslator();
  const colours = useThreadColours(scene.phrase);
  const groups = KINDS.map(kind => ({
    kind,
    count: scene.spots[`${kind}s`]?.length,
    lessons: scene.lessons.filter(lesson => lesson.kind === kind),
  })).filter(group => group.lessons.length);
  return (
    <Card testID="note-spots">
      <Heading>{t('note.spots')}</Heading>
      {!groups.some(group => group.count) && (
        <AppText tone="quiet">
          {t(scene.rows.length > 1 ? 'note.noSpots' : 'stage.noLayers')}
        </AppText>
      )}
      {groups.map(({kind, count, lessons}) => (
        <View key={kind} style={styles.group}>
          {count > 0 && (
            <AppText bold size={14} tone="quiet">
              {t(`count.${kind}s`, {count})}
            </AppText>
          )}
          {lessons.map(lesson => (
            <LessonLine
              key={lesson.key}
              lesson={lesson}
              colours={colours}
              size={15}
            />
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: {gap: 10},
});

export default LessonList;
