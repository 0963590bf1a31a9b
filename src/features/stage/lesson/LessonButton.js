import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import LessonLine from '../../../components/LessonLine';
import Touchable from '../../../components/Touchable';
import {pickLesson} from '../../../lessons/isolation';
import {useStage} from '../../../store/stageStore';
import {MAX_PANEL_SCALE} from '../controlSizes';

/** A lesson at rest. A tap lights its spots, and shows a long one in full. */
const LessonButton = ({testID, lesson, colours, height}) => (
  <Touchable
    testID={testID}
    style={[styles.button, {height}]}
    onPress={() => useStage.getState().togglePick(pickLesson(lesson))}>
    <LessonLine
      lesson={lesson}
      colours={colours}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_PANEL_SCALE}
    />
    <Icon name="right" size={16} tone="quiet" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {gap: 2, paddingLeft: 14, paddingRight: 12},
});

export default LessonButton;
