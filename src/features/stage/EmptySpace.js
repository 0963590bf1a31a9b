import {Pressable, StyleSheet} from 'react-native';
import {acceptTap} from '../../components/doubleTap';
import {useStage} from '../../store/stageStore';

/**
 * Empty space, where a tap clears the isolation. It goes inside a ScrollView
 * and never round one, which would stop the scrolling on iOS.
 */
const EmptySpace = ({style, ...props}) => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    android_disableSound
    style={[styles.blank, style]}
    onPress={event =>
      acceptTap(event, 'picture') && useStage.getState().clearPick()
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  blank: {cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid'},
});

export default EmptySpace;
