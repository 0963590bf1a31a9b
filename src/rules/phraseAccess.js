import {isFreeTier} from '../config/limits';
import {FIRST_PHRASE_ID, LISTINGS, listingOf} from '../data/catalogue';

export const isLocked = (phraseId, isPro) =>
  !isPro && !isFreeTier(listingOf(phraseId).orderInTheme);

/** The phrase itself, or a free one if it is locked or no longer exists. */
export const openablePhraseId = (phraseId, isPro) => {
  const listing = listingOf(phraseId);
  if (!listing) {
    return FIRST_PHRASE_ID;
  }
  return isLocked(phraseId, isPro) ? listing.theme.phraseIds[0] : phraseId;
};

/** The next open phrase in a direction (1 or -1), and the locked ones passed. */
export const stepFrom = (phraseId, direction, isPro) => {
  const start = listingOf(phraseId).position;
  const idAt = steps =>
    LISTINGS[(start + steps * direction + LISTINGS.length) % LISTINGS.length]
      .id;
  const skippedIds = [];
  while (isLocked(idAt(skippedIds.length + 1), isPro)) {
    skippedIds.push(idAt(skippedIds.length + 1));
  }
  return {phraseId: idAt(skippedIds.length + 1), skippedIds};
};
