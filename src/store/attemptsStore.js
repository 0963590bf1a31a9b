import {array, boolean, number, object, string} from 'valibot';
import {createStoredStore, storage} from './createStoredStore';
import {timestamp} from './schemas';

// Android allows about 2 MB for a key. Full chunks move to keys of their own,
// which also keeps them out of the launch.
const CHUNK_SIZE = 200;
const FULL_CHUNKS = 'attempts:';

const newAttemptId = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;

export const useAttempts = createStoredStore(
  {
    name: 'attempts',
    fields: {
      attempts: array(
        object({
          id: string(),
          phraseId: string(),
          lang: string(),
          correct: boolean(),
          placedOrder: array(number()),
          at: timestamp,
        }),
      ),
    },
  },
  (set, get) => ({
    attempts: [],
    record: result => {
      const {attempts} = get();
      const isFull = attempts.length >= CHUNK_SIZE;
      if (isFull) {
        storage.write(FULL_CHUNKS + attempts[0].id, {attempts});
      }
      const at = new Date().toISOString();
      const attempt = {id: newAttemptId(), ...result, at};
      set({attempts: isFull ? [attempt] : [...attempts, attempt]});
    },
    clear: () => {
      storage.removeGroup(FULL_CHUNKS);
      set({attempts: []});
    },
  }),
);
