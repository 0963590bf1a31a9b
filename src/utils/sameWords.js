const plain = text => text.replaceAll('-', ' ').toLowerCase();

/** Whether two texts differ only in capitals and in a gloss's hyphens. */
export const sameWords = (first, second) => plain(first) === plain(second);
