import THEMES from '../../src/data/themes.json';
import {daysOn, favouritesOf, NOW} from './storedData';

const DAY = 24 * 60 * 60 * 1000;
const CHUNK = 200;

const chunk = number =>
  Array.from({length: CHUNK}, (_, index) => ({
    id: `old-${number}-${index}`,
    phraseId: 'coffee-please',
    lang: 'es',
    correct: index % 2 === 0,
    placedOrder: [0, 1, 2, 3],
    at: NOW,
  }));

/** Ten years of days up to `lastDate`, 500 favourites and 10,000 attempts. */
export const longHistory = lastDate => ({
  streak: daysOn(
    ...Array.from({length: 3653}, (_, day) =>
      new Date(Date.parse(lastDate) - (3652 - day) * DAY)
        .toISOString()
        .slice(0, 10),
    ),
  ),
  favourites: favouritesOf(...THEMES.flatMap(theme => theme.phraseIds)),
  attempts: {attempts: chunk(49)},
  ...Object.fromEntries(
    Array.from({length: 49}, (_, number) => [
      `attempts:old-${number}-0`,
      {attempts: chunk(number)},
    ]),
  ),
});
