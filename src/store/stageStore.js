import {create} from 'zustand';
import {useEntitlement} from './entitlementStore';
import {useSettings} from './settingsStore';

/** What passes on the Stage and is never stored. */
export const useStage = create(set => ({
  isolation: null,
  toggleIsolation: next =>
    set(({isolation}) => ({
      isolation: isolation?.key === next.key ? null : next,
    })),
  clearIsolation: () => set({isolation: null}),

  // The "More with Pro" tile: `{direction, phraseId, skippedIds}`.
  proTile: null,
  showProTile: proTile => set({proTile, isolation: null}),
}));

const settle = () => useStage.setState({isolation: null, proTile: null});

export const openPhrase = phraseId => {
  settle();
  useSettings.getState().setLastPhraseId(phraseId);
};

// An isolation points into the rows on show, so it goes when they change.
useEntitlement.subscribe(settle);
useSettings.subscribe((now, before) => {
  if (now.layers !== before.layers) {
    settle();
  }
});
