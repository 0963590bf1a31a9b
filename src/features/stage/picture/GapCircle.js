import {memo} from 'react';
import {pickGap} from '../../../lessons/isolation';
import {Box} from './lettering';

const GapCircle = ({scene, row, item, type, colour, opacity, onPick}) => {
  const {conceptId, x, target} = item;
  const radius = type.circleRadius;
  const circle = {
    position: 'absolute',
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
  const button = onPick && {
    label: scene.lessons.find(lesson => lesson.causes.some(isOwnGap)).text,
    onPress: event => onPick(event, pickGap(row.lang, conceptId)),
  };
  const box = {
    position: 'absolute',
    ...row.target,
    ...target,
    opacity,
  };
  return (
    <Box button={button} style={box}>
      <Box testID={onPick && `gap-${row.lang}-${conceptId}`} style={circle} />
    </Box>
  );
};

export default memo(GapCircle);
