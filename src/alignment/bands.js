import {sum} from '../utils/numbers.js';
import {crossingsBetween} from './spots.js';

// Each band lends this much, so there is height to share even in a full card.
const LENT_TO_POOL = 0.25;
const SHARE_PER_CROSSING = 0.5;
const MOST_CROSSINGS_COUNTED = 6;

/**
 * The open height under each row but the last. Tangled bands get more of the
 * spare height, since threads that cross steeply are easier to follow.
 */
export const bandHeights = (rows, conceptIds, type, spare) => {
  const shares = rows.slice(1).map((lower, above) => {
    const own = crossingsBetween(rows[above], lower, conceptIds);
    return (
      1 + SHARE_PER_CROSSING * Math.min(own.length, MOST_CROSSINGS_COUNTED)
    );
  });
  const lent = Math.round(LENT_TO_POOL * type.minBand);
  const perShare = (Math.max(0, spare) + lent * shares.length) / sum(shares);
  return shares.map(share =>
    Math.min(type.maxBand, type.minBand - lent + Math.floor(share * perShare)),
  );
};
