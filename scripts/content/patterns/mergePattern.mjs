import {hostOf, isVerb} from './parseSentence.mjs';

const ENDING_OF_ROLE = {
  neg: 'negative-ending',
  aux: 'helper-ending',
  adp: 'case-ending',
  poss: 'owner-ending',
  link: 'link-ending',
  conj: 'link-ending',
  deg: 'degree-ending',
  s: 'person-ending',
  v: 'be-ending',
};
const HELPERS = /^(have|has|be|am|is|are|was|were|go|going|will)$/;
const PARTICIPLE_OR_INFINITIVE =
  /([aeiu]d[oa]s?|t[oaie]s?|s[oai]|ch[oa]|ndo|[aeií]r|re|rsi|rmi|rse|rme|rte|rl[oae])$/;

/** Why a word holds several concepts, or null where no pattern names it. */
export const mergePattern = (row, word) => {
  const host = hostOf(row, word);
  const guests = row.nodes.filter(
    node => node !== host && word.conceptIds.includes(node.id),
  );
  const guestsAre = (...roles) =>
    guests.every(node => roles.includes(node.role));
  const isCut = Boolean(word.parts[0].text);
  const hostIsFirst = isCut && word.conceptIds[0] === host.id;
  const hostPart = word.parts.find(part => part.conceptId === host.id);

  if (row.lang === 'en' && word.text.includes("'")) {
    return 'contraction';
  }
  if (
    row.lang === 'tr' &&
    word.conceptIds.length === 2 &&
    isVerb(host) &&
    guestsAre('s')
  ) {
    return 'person';
  }
  if (row.isRomance && isVerb(host) && guestsAre('s')) {
    const helpsAnother =
      host.word !== word &&
      HELPERS.test(hostPart.meaning) &&
      PARTICIPLE_OR_INFINITIVE.test(host.word.text);
    return helpsAnother ? 'helper-person' : 'person';
  }
  if (row.isRomance && isVerb(host) && hostIsFirst && guestsAre('o')) {
    return 'attached-pronoun';
  }
  if (
    !row.isVerbFinal &&
    host.role === 'adp' &&
    guests.every(node => ['a', 'the'].includes(node.name))
  ) {
    return 'joined-article';
  }
  if (row.lang === 'ja' && host.role === 'num' && isCut) {
    return 'counter';
  }
  if (
    ['adj', 'kind'].includes(host.role) &&
    isCut &&
    guests.length === 1 &&
    guests[0].id === host.owner
  ) {
    return 'compound';
  }
  const isEnding = node =>
    ENDING_OF_ROLE[node.role] && (node.role !== 'v' || node.name === 'be');
  if (
    hostIsFirst &&
    guests.every(isEnding) &&
    (row.isVerbFinal || guestsAre('deg'))
  ) {
    return Object.entries(ENDING_OF_ROLE).find(([role]) =>
      guests.some(node => node.role === role),
    )[1];
  }
  if (!isCut && [host, ...guests].some(node => node.role === 'neg')) {
    return 'negative-word';
  }
  return null;
};
