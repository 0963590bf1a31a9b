import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A lesson's sentence, beside the sign of its kind in its thread's colour. */
const LessonLine = ({lesson, colours, size = 14, ...textProps}) => (
  <View style={styles.line}>
    <Icon
      name={lesson.kind}
      size={20}
      colour={colours[lesson.colourId]}
      fillTone={lesson.trap && 'chosen'}
    />
    <AppText size={size} leading={1.28} style={styles.text} {...textProps}>
      {lesson.text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  text: {flex: 1},
});

export default LessonLine;
