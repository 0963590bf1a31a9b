import {array, boolean, number, object, string} from 'valibot';
import {writeRecord} from '../services/storage/records';
import {createStoredStore} from './createStoredStore';
import {incidentalTime} from './schemas';
import {writeQueue} from './writeQueue';

// Android allows about 2 MB for a key. Full chunks move to keys of their own,
// which also keeps them out of the launch.
const CHUNK_SIZE = 200;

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
          at: incidentalTime,
        }),
      ),
    },
  },
  (set, get) => ({
    attempts: [],
    record: result => {
      const {attempts: latest} = get();
      const chunk = latest.length >= CHUNK_SIZE ? latest : [];
      if (chunk.length) {
        const name = `attempts:${chunk[0].id}`;
        writeQueue.add(name, () => writeRecord(name, {attempts: chunk}));
      }
      const moved = new Set(chunk.map(each => each.id));
      const at = new Date().toISOString();
      const attempt = {id: newAttemptId(), ...result, at};
      set(({attempts}) => ({
        attempts: [...attempts.filter(each => !moved.has(each.id)), attempt],
      }));
    },
  }),
);
