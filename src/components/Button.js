import {StyleSheet} from 'react-native';
import {RADIUS} from '../config/look';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Button = ({label, icon, fill = 'accent', tone, style, ...props}) => {
  const labelTone = tone ?? (fill === 'accent' ? 'onAccent' : 'text');
  return (
    <Touchable fill={fill} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={20} tone={labelTone} />}
      <AppText bold centred tone={labelTone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
});

export default Button;
