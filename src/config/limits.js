export const FREE_LAYERS = 2;
export const PRO_LAYERS = 7;
export const FREE_PHRASES_PER_THEME = 3;

export const isFreeTier = orderInTheme => orderInTheme < FREE_PHRASES_PER_THEME;

// One concept for each thread colour.
export const MAX_CONCEPTS = 6;
