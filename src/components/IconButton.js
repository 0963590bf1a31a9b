import {StyleSheet} from 'react-native';
import {RADIUS} from '../config/look';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, label, tone, fillTone, style, ...props}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} tone={tone} fillTone={fillTone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS.button},
});

export default IconButton;
