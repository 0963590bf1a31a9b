import {stepFrom} from '../../../rules/phraseAccess';
import {currentlyPro} from '../../../store/entitlementStore';
import {openPhrase, useStage} from '../../../store/stageStore';

/** Next (1) or Previous (-1). Locked phrases on the way show one tile first. */
export const stepPhrase = direction => {
  const {phraseId, proTile, showProTile} = useStage.getState();
  if (proTile) {
    openPhrase(proTile.direction === direction ? proTile.phraseId : phraseId);
    return;
  }
  const step = stepFrom(phraseId, direction, currentlyPro());
  if (step.skippedIds.length) {
    showProTile({direction, ...step});
  } else {
    openPhrase(step.phraseId);
  }
};
