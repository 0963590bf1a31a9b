import {create} from 'zustand';
import {shallow} from 'zustand/shallow';
import {listingOf} from '../data/catalogue';
import {comparedLangs, visibleLangs} from '../rules/layers';
import {openablePhraseId} from '../rules/phraseAccess';
import {themePack} from '../services/packs';
import {
  currentLayerLimit,
  currentlyPro,
  useEntitlement,
} from './entitlementStore';
import {loadPack} from './packStore';
import {useSettings} from './settingsStore';

const keptIfEqual = (before, now) => (shallow(before, now) ? before : now);

/** The one place that decides which phrase is open, and in which rows. */
const onShow = ({stack: stackBefore, langs: langsBefore, comparedLang}) => {
  const settings = useSettings.getState();
  const stack = keptIfEqual(
    stackBefore,
    visibleLangs(settings, currentLayerLimit()),
  );
  // A comparison ends with any change of the stack.
  const compared = stack === stackBefore ? comparedLang : null;
  return {
    phraseId: openablePhraseId(settings.lastPhraseId, currentlyPro()),
    uiLang: settings.uiLang,
    stack,
    langs: keptIfEqual(langsBefore, comparedLangs(stack, compared)),
    comparedLang: compared,
  };
};

/** The one place that ends what belonged to the picture that was on show. */
const afterChange = (before, change) => {
  const now = {...before, ...change};
  Object.assign(now, onShow(now));
  const changed = (...names) => names.some(name => now[name] !== before[name]);
  if (changed('phraseId', 'stack')) {
    Object.assign(now, {proTile: null, offer: null});
  }
  if (changed('phraseId', 'langs', 'uiLang', 'proTile', 'layerDialog')) {
    now.pick = null;
  }
  return now;
};

/** What passes on the Stage and is never stored. */
export const useStage = create(set => {
  const update = change => set(before => afterChange(before, change));
  return {
    ...onShow({}),
    refresh: () => update({}),

    // What is isolated; lessons/isolation.js has the kinds.
    pick: null,
    togglePick: next =>
      set(({pick}) => ({
        pick: JSON.stringify(pick) === JSON.stringify(next) ? null : next,
      })),
    clearPick: () => set({pick: null}),

    compare: comparedLang => update({comparedLang}),

    // The "More with Pro" tile: `{direction, phraseId, skippedIds}`.
    proTile: null,
    showProTile: proTile => update({proTile}),

    // The step of the layer dialog: `{step, lang}`.
    layerDialog: null,
    showLayerDialog: layerDialog => update({layerDialog}),

    // One tap that amends the last change of the stack: `{kind, before}`.
    offer: null,
    makeOffer: offer => set({offer}),
  };
});

const {refresh, showProTile, makeOffer} = useStage.getState();
useEntitlement.subscribe(refresh);
useSettings.subscribe(refresh);

/** Loads a phrase's theme ahead, so that opening it shows no blank. */
export const preparePhrase = phraseId =>
  loadPack(themePack(listingOf(phraseId).theme.id, useStage.getState().uiLang));

export const openPhrase = (phraseId, pick = null) => {
  useSettings.getState().setLastPhraseId(phraseId);
  showProTile(null);
  useStage.setState({pick});
};

/** The old base leaves the stack, as the spec says, with an offer to keep it. */
export const changeBase = lang => {
  const {baseLang, layers, setBaseLang} = useSettings.getState();
  setBaseLang(lang);
  if (lang !== baseLang) {
    makeOffer({kind: 'keepBase', before: {baseLang, layers}});
  }
};
