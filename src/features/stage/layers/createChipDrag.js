import {Gesture} from 'react-native-gesture-handler';
import {noteDragRelease} from '../../../components/dragRelease';
import {useSettings} from '../../../store/settingsStore';
import {useStage} from '../../../store/stageStore';
import {clamp} from '../../../utils/numbers';

const LONG_PRESS_MS = 300;
const IN_PLACE = 10;

const nearestIndex = (positions, y) => {
  const distances = positions.map(position => Math.abs(position - y));
  return distances.indexOf(Math.min(...distances));
};

/**
 * A long press lifts a layer's chip and drags it among the layers' places.
 * Released where it was, it opens the menu.
 */
export const createChipDrag = (lang, column) => {
  let startY, places, layerIndex, travel;

  const follow = translation => {
    const y = clamp(startY + translation, places[0], places[places.length - 1]);
    column.current.setFingerY(y);
    travel = Math.max(travel, Math.abs(translation));
    if (nearestIndex(places, y) !== layerIndex) {
      layerIndex = nearestIndex(places, y);
      column.current.onHold({lang, layerIndex});
    }
  };

  return Gesture.Pan()
    .withTestId(`drag-${lang}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      const {rows} = column.current;
      startY = rows.find(row => row.lang === lang).middle;
      places = rows.slice(1).map(row => row.middle);
      layerIndex = null;
      travel = 0;
      useStage.getState().clearIsolation();
      follow(0);
    })
    .onUpdate(event => follow(event.translationY))
    .onEnd((_event, wasReleased) => {
      noteDragRelease();
      column.current.onHold(null);
      if (wasReleased && travel < IN_PLACE) {
        column.current.onOpen({kind: 'menu', lang});
      } else if (wasReleased) {
        useSettings.getState().moveLayer(lang, layerIndex);
      }
    });
};
