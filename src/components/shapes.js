import {G} from 'react-native-svg';

export {Path, Svg} from 'react-native-svg';

/** A group's own `opacity` would cost Android a picture-sized bitmap. */
export const Group = ({opacity, children}) => (
  <G strokeOpacity={opacity} fillOpacity={opacity}>
    {children}
  </G>
);
