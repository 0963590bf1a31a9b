import {standsAlone} from './parseSentence.mjs';

const UNDERSTOOD = {
  s: 'understood-subject',
  o: 'understood-object',
  poss: 'understood-owner',
};
const PERSONS = ['I', 'you', 'he', 'she', 'we', 'they'];
const ARTICLES = ['a', 'an', 'the'];
const NEGATIVES = ['nobody', 'nothing', 'never'];

const articlePattern = (row, node) => {
  if (row.lang === 'ja' || (row.lang === 'tr' && node.name === 'the')) {
    return 'no-article';
  }
  if (!row.ownerOf(node).word) {
    return null;
  }
  if (
    row.siblings(node, 'poss').some(owner => owner.word && standsAlone(owner))
  ) {
    return 'owner-instead';
  }
  return node.gap === 'recast' ? null : 'article-unused';
};

/** The concept is not needed, because this row does the job without it. */
const needlessPattern = (row, node) => {
  const {name, role, gap} = node;
  const ownerIsSaid = Boolean(row.ownerOf(node)?.word);
  if (role === 'adp' && ownerIsSaid) {
    return 'no-preposition';
  }
  if (role === 'aux' && ownerIsSaid && row.ownerOf(node).role === 'v') {
    return 'no-helper';
  }
  if (gap !== 'none') {
    return null;
  }
  if (role === 'neg' && row.said.some(each => NEGATIVES.includes(each.name))) {
    return 'one-negative';
  }
  if (['it', 'there'].includes(name) && ['s', 'x'].includes(role)) {
    return 'no-empty-subject';
  }
  if (name === 'more' && role === 'deg') {
    return 'no-comparative';
  }
  return {be: 'no-be'}[name] ?? {link: 'no-link'}[role] ?? null;
};

/** The verb that says what other rows say with "be" and another word. */
const verbInsteadOf = (row, be) =>
  row
    .childrenOf(be)
    .find(
      node => node.word && node.role === 'v' && row.usualRole(node) === 'c',
    );

/** Why a row lacks a concept, or null where no pattern names it. */
export const gapPattern = (row, node) => {
  const {name, role, gap} = node;
  if (role === 'det' && ARTICLES.includes(name)) {
    return articlePattern(row, node);
  }
  if (name === 'be' && verbInsteadOf(row, node)) {
    return 'verb-instead';
  }
  if (gap === 'context') {
    const byRole = role === row.usualRole(node) ? UNDERSTOOD[role] : undefined;
    return byRole ?? (PERSONS.includes(name) ? 'understood-person' : null);
  }
  return needlessPattern(row, node);
};
