import {sum} from '../../../utils/numbers.js';
import {findExactly} from './findTerms.js';
import {hasKanji} from './japaneseSound.js';

// A phrase whose sentence has every word scores 1. These add to that.
const BONUS = {sentence: 2, wholeTerm: 0.4, run: 0.25, startOfRun: 0.02};
const SMALL_WORD_WORTH = 0.8;
const UNKNOWN_WORD_WORTH = 2;
// Any few letters start some sentence, so they must span its words to count.
const SHORTEST_UNSPACED_RUN = 7;

/** For each phrase that has the word, its best `score` and the `keyword`. */
const bestMatches = found => {
  const best = new Map();
  for (const [postings, closeness] of found) {
    for (const {position, weight, keyword} of postings) {
      const score = weight * closeness;
      if (score > (best.get(position)?.score ?? 0)) {
        best.set(position, {score, keyword});
      }
    }
  }
  return best;
};

// A rare word says more than a common one.
const worthOf = ({isSmall}, matchCount, phraseCount) => {
  if (isSmall) {
    return SMALL_WORD_WORTH;
  }
  return matchCount
    ? Math.log(1 + phraseCount / matchCount)
    : UNKNOWN_WORD_WORTH;
};

const scoreWords = ({index, words}, credit) => {
  const matches = words.map(word => bestMatches(word.found));
  const worths = words.map((word, at) =>
    worthOf(word, matches[at].size, index.library.listings.length),
  );
  const total = sum(worths);
  const candidates = new Set(
    words.flatMap((word, at) => (word.isLead ? [...matches[at].keys()] : [])),
  );
  for (const position of candidates) {
    words.forEach((word, at) => {
      const match = matches[at].get(position);
      if (match) {
        const keyword = word.isLead ? match.keyword : undefined;
        credit(position, (match.score * worths[at]) / total, keyword);
      }
    });
  }
};

// A keyword of several words is also indexed as one: "check out", "wi fi".
const scoreWholeTerm = ({index, words, unspaced}, credit) => {
  if (words.length > 1) {
    bestMatches(findExactly(index, unspaced)).forEach(
      ({score, keyword}, position) =>
        credit(position, score * BONUS.wholeTerm, keyword),
    );
  }
};

const scoreSentences = ({index, words, unspaced}, credit) => {
  const start = ` ${words.map(word => word.text).join(' ')}`;
  const run = words.length > 1 && `${start} `;
  const mayBeAnywhere =
    hasKanji(unspaced) || unspaced.length >= SHORTEST_UNSPACED_RUN;
  const bonusOf = sentence => {
    if (sentence.unspaced === unspaced) {
      return BONUS.sentence;
    }
    if (sentence.spaced.includes(start)) {
      return run && sentence.spaced.includes(run)
        ? BONUS.run
        : BONUS.startOfRun;
    }
    return mayBeAnywhere && sentence.unspaced.includes(unspaced)
      ? BONUS.startOfRun
      : 0;
  };
  const best = new Map();
  for (const sentence of index.sentences) {
    const bonus = bonusOf(sentence);
    if (bonus && bonus > (best.get(sentence.position) ?? 0)) {
      best.set(sentence.position, bonus);
    }
  }
  best.forEach((bonus, position) => credit(position, bonus));
};

/** By position, each phrase's `score` in one reading and the `keywords` used. */
export const scorePhrases = reading => {
  const scores = new Map();
  const credit = (position, score, keyword) => {
    const entry = scores.get(position) ?? {score: 0, keywords: []};
    entry.score += score;
    if (keyword && !entry.keywords.includes(keyword)) {
      entry.keywords.push(keyword);
    }
    scores.set(position, entry);
  };
  scoreWords(reading, credit);
  scoreWholeTerm(reading, credit);
  scoreSentences(reading, credit);
  return scores;
};
