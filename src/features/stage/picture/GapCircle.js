import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {DIMMED_OPACITY} from '../../../config/look';
import {pickGap} from '../../../lessons/isolation';

const GapCircle = ({scene, row, item, type, colour, isLit, onPick}) => {
  const {conceptId, x, target} = item;
  const radius = type.circleRadius;
  const circle = {
    left: x - radius - target.left,
    top: row.middle - radius - row.target.top,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    borderWidth: type.stroke,
    borderColor: colour,
  };
  const isOwnGap = cause =>
    cause.kind === 'gap' &&
    cause.lang === row.lang &&
    cause.conceptId === conceptId;
  return (
    <Pressable
      role="button"
      disabled={!onPick}
      aria-label={
        scene.lessons.find(lesson => lesson.causes.some(isOwnGap)).text
      }
      style={[styles.placed, row.target, target, !isLit && styles.dimmed]}
      onPress={event => onPick(event, pickGap(row.lang, conceptId))}>
      <View
        testID={onPick && `gap-${row.lang}-${conceptId}`}
        style={[styles.placed, circle]}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  placed: {position: 'absolute'},
  dimmed: {opacity: DIMMED_OPACITY},
});

export default memo(GapCircle);
