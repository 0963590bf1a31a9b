import {useEffect, useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {noteDragRelease} from '../../../components/dragRelease';
import {moveLayer} from '../../../rules/layers';
import {useSettings} from '../../../store/settingsStore';
import {useStage} from '../../../store/stageStore';
import {clamp} from '../../../utils/numbers';

const LONG_PRESS_MS = 300;
const IN_PLACE = 10;
// A finger this near the card's edge scrolls it, by so much each frame.
const EDGE = 36;
const SCROLL_STEP = 7;
const FRAME_MS = 16;

const nearestIndex = (positions, y) => {
  const distances = positions.map(position => Math.abs(position - y));
  return distances.indexOf(Math.min(...distances));
};

/** The drag's moving parts, kept outside React so that a move renders nothing. */
const createDrag = (scrollRef, hold) => {
  const chipY = new Animated.Value(0);
  let layout, viewHeight, held, timer;
  let scrollY = 0;

  const follow = () => {
    const {lang, places, fingerY} = held;
    const inView = clamp(fingerY, EDGE / 2, viewHeight - EDGE / 2);
    const y = clamp(scrollY + inView, places[0], places[places.length - 1]);
    chipY.setValue(y);
    if (nearestIndex(places, y) !== held.layerIndex) {
      held.layerIndex = nearestIndex(places, y);
      hold({lang, layerIndex: held.layerIndex});
    }
  };

  const scrollAtEdge = () => {
    const direction =
      Number(held.fingerY > viewHeight - EDGE) - Number(held.fingerY < EDGE);
    const y = clamp(
      scrollY + direction * SCROLL_STEP,
      0,
      layout.height - viewHeight,
    );
    if (held.travel >= IN_PLACE && y !== scrollY) {
      scrollY = y;
      scrollRef.current.scrollTo({y, animated: false});
      follow();
    }
  };

  const lift = lang => {
    const startY = layout.rows.find(row => row.lang === lang).middle - scrollY;
    const places = layout.rows.slice(1).map(row => row.middle);
    held = {lang, places, startY, fingerY: startY, travel: 0};
    useStage.getState().clearPick();
    timer = setInterval(scrollAtEdge, FRAME_MS);
    follow();
  };

  const move = ({translationY}) => {
    held.fingerY = held.startY + translationY;
    held.travel = Math.max(held.travel, Math.abs(translationY));
    follow();
  };

  const drop = ({lang, layerIndex, travel}) => {
    if (travel < IN_PLACE) {
      useStage.getState().showLayerDialog({step: 'menu', lang});
    } else {
      useSettings.getState().moveLayer(lang, layerIndex);
    }
  };

  const letGo = () => {
    clearInterval(timer);
    held = null;
    hold(null);
  };

  return {
    chipY,
    letGo,
    setFrame: frame => ({layout, viewHeight} = frame),
    // While a row is held, only the drag scrolls, and events lag behind it.
    onScroll: ({nativeEvent}) =>
      held || (scrollY = nativeEvent.contentOffset.y),
    gestureFor: lang =>
      Gesture.Pan()
        .withTestId(`drag-${lang}`)
        .activateAfterLongPress(LONG_PRESS_MS)
        .runOnJS(true)
        .onStart(() => held || lift(lang))
        .onUpdate(event => held?.lang === lang && move(event))
        // A cancelled gesture also ends here, so no row stays lifted.
        .onFinalize((_event, wasReleased) => {
          const released = held;
          if (released?.lang === lang) {
            noteDragRelease();
            letGo();
            if (wasReleased) {
              drop(released);
            }
          }
        }),
  };
};

/**
 * A long press lifts a layer's chip and drags it among the layers' places.
 * Released where it was, it opens the menu.
 */
export const useRowDrag = (langs, scrollRef) => {
  // `{lang, layerIndex}` of the held layer, and where it would land.
  const [held, hold] = useState(null);
  const [drag] = useState(() => createDrag(scrollRef, hold));
  useEffect(() => drag.letGo, [drag, langs]);

  const previewLangs = useMemo(() => {
    if (!held) {
      return langs;
    }
    const [baseLang, ...layers] = langs;
    const moved = moveLayer(
      {layers},
      held.lang,
      held.layerIndex,
      layers.length,
    );
    return [baseLang, ...moved.layers];
  }, [langs, held]);
  return {...drag, liftedLang: held?.lang, previewLangs};
};
