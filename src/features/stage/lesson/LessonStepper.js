import {useTranslator} from '../../../hooks/useTranslator';
import {pickLesson} from '../../../lessons/isolation';
import {useStage} from '../../../store/stageStore';
import PillButton from './PillButton';

/** Steps through the lessons of one kind, and then back to rest. */
const LessonStepper = ({lessons, lesson}) => {
  const t = useTranslator();
  const {togglePick, clearPick} = useStage.getState();
  const ofKind = lessons.filter(each => each.kind === lesson.kind);
  const index = ofKind.indexOf(lesson) + 1;
  const next = ofKind[index];
  const label = t('lesson.step', {index, total: ofKind.length});
  return (
    <PillButton
      repeatable
      testID="next-spot"
      label={label}
      aria-label={`${label}. ${t(next ? 'lesson.next' : 'lesson.done')}`}
      icon={next ? 'right' : 'tick'}
      onPress={() => (next ? togglePick(pickLesson(next)) : clearPick())}
    />
  );
};

export default LessonStepper;
