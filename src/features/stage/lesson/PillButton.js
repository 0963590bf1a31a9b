import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {leafCorners} from '../../../config/look';
import {usePalette} from '../../../hooks/usePalette';
import {MAX_CONTROL_SCALE} from '../controlSizes';

/** A slim button for the panel, with a full-sized target round it. */
const PillButton = ({label, icon, fill = 'tile', ...props}) => {
  const palette = usePalette();
  const tone = fill === 'accent' ? 'onAccent' : 'text';
  return (
    <Touchable {...props}>
      <View style={[styles.pill, {backgroundColor: palette[fill]}]}>
        <AppText
          bold
          size={13}
          tone={tone}
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 12,
    ...leafCorners(16),
  },
});

export default PillButton;
