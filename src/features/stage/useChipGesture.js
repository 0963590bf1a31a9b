import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {noteDragRelease} from '../../components/dragRelease';
import {useSettings} from '../../store/settingsStore';
import {useStage} from '../../store/stageStore';
import {clamp} from '../../utils/clamp';

const LONG_PRESS_MS = 300;
const IN_PLACE = 10;

const nearestIndex = (positions, y) => {
  const distances = positions.map(position => Math.abs(position - y));
  return distances.indexOf(Math.min(...distances));
};

/**
 * A long press lifts a layer's chip and drags it. Released where it was, it
 * opens the menu. `lift.y` is the height of the finger while it is lifted.
 */
export const useChipGesture = props => {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const [lift] = useState(() => ({y: new Animated.Value(0)}));
  const {lang} = props;

  const gesture = useMemo(() => {
    const follow = translation => {
      const y = clamp(
        lift.startY + translation,
        Math.min(lift.startY, ...lift.places),
        Math.max(lift.startY, ...lift.places),
      );
      const layerIndex = nearestIndex(lift.places, y);
      lift.y.setValue(y);
      lift.travel = Math.max(lift.travel, Math.abs(translation));
      if (layerIndex !== lift.layerIndex) {
        lift.layerIndex = layerIndex;
        latest.current.onHold({lang, layerIndex});
      }
    };

    return Gesture.Pan()
      .withTestId(`drag-${lang}`)
      .activateAfterLongPress(LONG_PRESS_MS)
      .runOnJS(true)
      .onStart(() => {
        const {rows, rowIndex} = latest.current;
        Object.assign(lift, {
          startY: rows[rowIndex].middle,
          places: rows.slice(1).map(row => row.middle),
          layerIndex: null,
          travel: 0,
        });
        useStage.getState().clearIsolation();
        follow(0);
      })
      .onUpdate(event => follow(event.translationY))
      .onEnd((_event, wasReleased) => {
        noteDragRelease();
        latest.current.onHold(null);
        if (wasReleased && lift.travel < IN_PLACE) {
          latest.current.openMenu();
        } else if (wasReleased) {
          useSettings.getState().moveLayer(lang, lift.layerIndex);
        }
      });
  }, [lang, lift]);

  return {gesture, lift};
};
