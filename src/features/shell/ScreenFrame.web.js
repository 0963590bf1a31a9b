import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCloseOnBack} from '../../hooks/useCloseOnBack';

/** Gives a screen the keyboard's focus, and closes it on Back or Escape. */
const ScreenFrame = ({children}) => {
  const navigation = useNavigation();
  const {key} = useRoute();
  const isOnShow = useIsFocused();
  const canClose = useNavigationState(
    ({routes, index}) => index > 0 && routes[index].key === key,
  );
  useCloseOnBack(canClose ? navigation.goBack : null, {
    closesOnEscape: navigation.getState().type === 'stack',
  });

  const frame = useRef(null);
  const lastButton = useRef(null);
  useEffect(() => {
    // The button that opened a screen gets the focus back, if it is still there.
    for (const element of [lastButton.current, frame.current]) {
      if (isOnShow && !frame.current.contains(document.activeElement)) {
        element?.focus({preventScroll: true});
      }
    }
  }, [isOnShow]);

  return (
    <View
      ref={frame}
      tabIndex={-1}
      style={[styles.frame, !isOnShow && styles.covered]}
      onFocus={({target}) => (lastButton.current = target.closest('button'))}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, outlineWidth: 0, outlineStyle: 'solid'},
  covered: {visibility: 'hidden'},
});

export default ScreenFrame;
