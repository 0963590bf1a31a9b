import {Path} from 'react-native-svg';
import {marksFor} from '../../../alignment';
import {useStage} from '../../../store/stageStore';

/** A highlighter behind the letters and circles that carry what is isolated. */
const Marks = ({layout, colours}) => {
  const isolation = useStage(state => state.isolation);
  return (isolation?.conceptIds ?? []).map((conceptId, index) => (
    <Path
      key={index}
      testID={`marks-${conceptId}`}
      d={marksFor(layout, isolation, conceptId)}
      fill={colours[conceptId]}
      fillOpacity={0.2}
    />
  ));
};

export default Marks;
