import CROSSINGS from '../../../data/crossings.json';
import {replaceLayer, untangle} from '../../../rules/layers';
import {currentLayerLimit} from '../../../store/entitlementStore';
import {useSettings} from '../../../store/settingsStore';
import {useStage} from '../../../store/stageStore';

/** Puts a language on show: compared, added, or in place of a layer to be asked for. */
export const bringIn = lang => {
  const {stack, compare, showLayerDialog} = useStage.getState();
  if (stack.includes(lang)) {
    compare(lang);
  } else if (stack.length > currentLayerLimit()) {
    showLayerDialog({step: 'makeRoom', lang});
  } else {
    useSettings.getState().addLayer(lang);
  }
};

export const untangleLayers = () => {
  const {baseLang, layers, setStack} = useSettings.getState();
  const before = {baseLang, layers};
  const untangled = untangle(before, currentLayerLimit(), CROSSINGS);
  const isSame = String(untangled.layers) === String(layers);
  setStack(untangled);
  useStage
    .getState()
    .makeOffer({kind: isSame ? 'noTangle' : 'untangled', before});
};

const keepOldBase = before => {
  const {baseLang, setStack} = useSettings.getState();
  if (before.layers.slice(0, currentLayerLimit()).includes(baseLang)) {
    setStack(replaceLayer(before, baseLang, before.baseLang));
  } else {
    bringIn(before.baseLang);
  }
};

export const takeOffer = ({kind, before}) => {
  if (kind === 'keepBase') {
    keepOldBase(before);
  } else {
    useSettings.getState().setStack(before);
  }
};
