import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCloseOnBack} from '../hooks/useCloseOnBack';
import {usePalette} from '../hooks/usePalette';
import Card from './Card';
import {acceptTap} from './doubleTap';
import TitleBar from './TitleBar';

const MARGIN = 16;

const Dialog = ({title, onClose, children}) => {
  const palette = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  useCloseOnBack(onClose);
  const ground = {
    backgroundColor: palette.scrim,
    paddingVertical: Math.max(top, bottom) + MARGIN,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.ground, ground]}>
        <Card flush style={[styles.card, {borderColor: palette.tile}]}>
          <TitleBar title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Card>
        <Pressable
          testID="backdrop"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={event => acceptTap(event, 'backdrop') && onClose()}
        />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
  },
  // The card comes first for the keyboard, and lies over the backdrop.
  card: {
    zIndex: 1,
    borderWidth: 1,
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    paddingTop: 8,
  },
  content: {gap: 10, padding: 18, paddingTop: 6},
});

export default Dialog;
