import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/look';
import {usePalette} from '../../../hooks/usePalette';

const MARGIN = 8;

/** The raised strip under a row that is being dragged. */
const LiftedBand = ({row}) => {
  const palette = usePalette();
  const band = {
    top: row.top - MARGIN,
    height: row.foot - row.top + 2 * MARGIN,
    backgroundColor: palette.page,
    boxShadow: palette.shadow,
  };
  return <View testID="lifted-row" style={[styles.band, band]} />;
};

const styles = StyleSheet.create({
  band: {position: 'absolute', left: 3, right: 3, borderRadius: RADIUS.button},
});

export default LiftedBand;
