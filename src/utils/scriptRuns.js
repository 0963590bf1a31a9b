// Kana, kanji and full-width punctuation: what the Japanese font draws.
const JAPANESE_RUN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

/** Cuts text into runs that each need one font. */
export const scriptRuns = text =>
  text
    .split(JAPANESE_RUN)
    .map((run, index) => ({text: run, isJapanese: index % 2 === 1}))
    .filter(run => run.text);
