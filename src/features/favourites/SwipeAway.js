import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import {noteDragRelease} from '../../components/dragRelease';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const STARTS_AFTER = 12;
const REMOVES_AFTER = 110;

/** A row that slides left over a red strip, and goes if it slides far enough. */
const SwipeAway = ({id, onSwiped, children}) => {
  const t = useTranslator();
  const palette = usePalette();
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX(-STARTS_AFTER)
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .runOnJS(true)
    .onStart(() => setSwiping(true))
    .onUpdate(event => shift.setValue(Math.min(0, event.translationX)))
    .onEnd((event, wasReleased) => {
      noteDragRelease();
      // The list reuses this row for another phrase, so it always goes back.
      shift.setValue(0);
      setSwiping(false);
      if (wasReleased && event.translationX < -REMOVES_AFTER) {
        onSwiped();
      }
    });

  const sliding = {
    backgroundColor: palette.card,
    transform: [{translateX: shift}],
  };
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={[styles.strip, {backgroundColor: palette.wrong}]}>
            <AppText bold tone="card">
              {t('layers.remove')}
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.row, sliding]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 18,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default SwipeAway;
