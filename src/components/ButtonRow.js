import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side, or stacked where their labels need the room. */
const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
});

export default ButtonRow;
