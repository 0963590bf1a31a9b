import {isFreeTier} from '../config/limits';
import THEMES from './themes.json';

export {THEMES};

/** Where each phrase stands, in reading order, without its text. */
export const LISTINGS = THEMES.flatMap(theme =>
  theme.phraseIds.map((id, orderInTheme) => ({
    id,
    theme,
    orderInTheme,
    freeTier: isFreeTier(orderInTheme),
  })),
).map((listing, position) => ({...listing, position}));

const LISTINGS_BY_ID = new Map(LISTINGS.map(listing => [listing.id, listing]));

export const FIRST_PHRASE_ID = LISTINGS[0].id;

export const listingOf = phraseId => LISTINGS_BY_ID.get(phraseId);
