import {array, object, string} from 'valibot';
import {createStoredStore} from './createStoredStore';
import {incidentalTime} from './schemas';

const without = (favourites, phraseId) =>
  favourites.filter(favourite => favourite.phraseId !== phraseId);

export const useFavourites = createStoredStore(
  {
    name: 'favourites',
    fields: {
      favourites: array(
        object({phraseId: string(), createdAt: incidentalTime}),
      ),
    },
  },
  (set, get) => ({
    // Newest first by position, so a clock change cannot reorder them.
    favourites: [],
    insert: (favourite, index) =>
      set(({favourites}) => {
        const others = without(favourites, favourite.phraseId);
        others.splice(index, 0, favourite);
        return {favourites: others};
      }),
    add: phraseId =>
      get().insert({phraseId, createdAt: new Date().toISOString()}, 0),
    remove: phraseId =>
      set(({favourites}) => ({favourites: without(favourites, phraseId)})),
  }),
);
