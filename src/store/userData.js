import {useAttempts} from './attemptsStore';
import {useEntitlement} from './entitlementStore';
import {useFavourites} from './favouritesStore';
import {useSettings} from './settingsStore';
import {useStreak} from './streakStore';

const PROGRESS = [useFavourites, useStreak, useAttempts];
const STORES = [useSettings, useEntitlement, ...PROGRESS];

/** Reads all that the user has stored. Resolves to whether it could. */
export const loadUserData = async () => {
  await Promise.all(STORES.map(store => store.persist.rehydrate()));
  if (!STORES.every(store => store.persist.hasHydrated())) {
    return false;
  }
  await useEntitlement.getState().recheck();
  return true;
};

export const resetProgress = () =>
  PROGRESS.forEach(store => store.getState().clear());
