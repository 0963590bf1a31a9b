import {array, object, string} from 'valibot';
import {createStoredStore} from './createStoredStore';
import {timestamp} from './schemas';

const without = (favourites, phraseId) =>
  favourites.filter(favourite => favourite.phraseId !== phraseId);

export const useFavourites = createStoredStore(
  {
    name: 'favourites',
    fields: {
      favourites: array(object({phraseId: string(), createdAt: timestamp})),
    },
  },
  set => ({
    // Newest first by position, so a clock change cannot reorder them.
    favourites: [],
    add: phraseId =>
      set(({favourites}) => ({
        favourites: [
          {phraseId, createdAt: new Date().toISOString()},
          ...without(favourites, phraseId),
        ],
      })),
    remove: phraseId =>
      set(({favourites}) => ({favourites: without(favourites, phraseId)})),
    clear: () => set({favourites: []}),
  }),
);
