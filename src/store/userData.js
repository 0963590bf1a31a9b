import {familyOf, removeFamilies} from '../services/storage/records';
import {NewerFormatError} from '../services/storage/salvage';
import {useAttempts} from './attemptsStore';
import {useEntitlement} from './entitlementStore';
import {useFavourites} from './favouritesStore';
import {useSettings} from './settingsStore';
import {archiveOldDays, useEarlierDays, useStreak} from './streakStore';
import {writeQueue} from './writeQueue';

const PROGRESS_FAMILIES = ['favourites', 'streak', 'attempts'];
const PROGRESS = [useFavourites, useStreak, useEarlierDays, useAttempts];
const STORES = [useSettings, useEntitlement, ...PROGRESS];

/**
 * Reads all that the user has stored. Resolves to `ready`, or else to
 * `unreadable` or `newer`, and then nothing is written.
 */
export const loadUserData = async () => {
  const reads = await Promise.allSettled(
    STORES.map(store => store.storage.read()),
  );
  if (reads.some(read => read.reason instanceof NewerFormatError)) {
    return 'newer';
  }
  if (reads.some(read => read.status === 'rejected')) {
    return 'unreadable';
  }
  STORES.forEach(store => store.storage.startWriting());
  archiveOldDays();
  // Not awaited: the app opens on the kept entitlement, whatever the store does.
  useEntitlement.getState().recheck();
  return 'ready';
};

/**
 * Resolves to whether all progress was deleted. It goes ahead of the waiting
 * writes, which may be stuck for want of the space that it frees.
 */
export const resetProgress = async () => {
  try {
    await writeQueue.inTurn(async () => {
      await removeFamilies(PROGRESS_FAMILIES);
      writeQueue.drop(name => PROGRESS_FAMILIES.includes(familyOf(name)));
      PROGRESS.forEach(store => store.storage.clear());
    });
    await writeQueue.retry();
    return true;
  } catch {
    await Promise.all(PROGRESS.map(store => store.storage.refresh()));
    return false;
  }
};
