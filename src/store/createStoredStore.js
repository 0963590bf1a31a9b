import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {createGuardedStorage} from '../services/storage/createGuardedStorage';
import {FORMAT_VERSION} from '../services/storage/salvage';
import {useNotices} from './noticeStore';

export const storage = createGuardedStorage(useNotices.getState().report);

/**
 * A store whose `fields`, each a schema, are kept on the device. `revive` may
 * tidy what was read. Nothing is written until a read has succeeded.
 */
export const createStoredStore = ({name, fields, revive}, definition) => {
  const store = create(
    persist(definition, {
      name,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: {
        getItem: async () => ({
          state: await storage.read(name, fields),
          version: FORMAT_VERSION,
        }),
        setItem: (_name, {state}) => {
          if (store.persist.hasHydrated()) {
            storage.write(name, state);
          }
        },
      },
      partialize: state =>
        Object.fromEntries(Object.keys(fields).map(key => [key, state[key]])),
      merge: (stored, initial) => {
        const state = {...initial, ...stored};
        return {...state, ...revive?.(state)};
      },
    }),
  );
  return store;
};
