import {currentlyPro} from '../../../store/entitlementStore';
import {openablePhraseId, stepFrom} from '../../../rules/phraseAccess';
import {useSettings} from '../../../store/settingsStore';
import {openPhrase, useStage} from '../../../store/stageStore';

/** Next (1) or Previous (-1). Locked phrases on the way show one tile first. */
export const stepPhrase = direction => {
  const isPro = currentlyPro();
  const openId = openablePhraseId(useSettings.getState().lastPhraseId, isPro);
  const {proTile, showProTile} = useStage.getState();
  if (proTile) {
    openPhrase(proTile.direction === direction ? proTile.phraseId : openId);
    return;
  }
  const step = stepFrom(openId, direction, isPro);
  if (step.skippedIds.length) {
    showProTile({direction, ...step});
  } else {
    openPhrase(step.phraseId);
  }
};
