import {StyleSheet, View} from 'react-native';
import {isolateGap} from '../../../alignment';
import Target from './Target';

const GapCircle = ({
  row,
  item: {conceptId, x, target},
  type,
  colour,
  label,
}) => {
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
  return (
    <Target
      aria-label={label}
      target={target}
      subject={{conceptIds: [conceptId]}}
      isolation={isolateGap(row.lang, conceptId)}>
      <View
        testID={`gap-${row.lang}-${conceptId}`}
        style={[styles.circle, circle]}
      />
    </Target>
  );
};

const styles = StyleSheet.create({
  circle: {position: 'absolute'},
});

export default GapCircle;
