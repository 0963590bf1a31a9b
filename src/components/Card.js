import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../config/look';
import {usePalette} from '../hooks/usePalette';

const Card = ({style, flush, ...props}) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        {backgroundColor: palette.card, boxShadow: palette.shadow},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card},
  padded: {padding: 18, gap: 12},
});

export default Card;
