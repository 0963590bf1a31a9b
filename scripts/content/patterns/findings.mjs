import {hostOf, isVerb} from './parseSentence.mjs';

// What the order finders share. Each returns what it sees in one row, as
// `{node, first, then}`: for the sake of `node`, `first` stands before `then`.

export const DETAILS = ['o', 'c', 'time', 'place', 'how'];

export const without = (nodes, others) =>
  nodes.filter(node => !others.includes(node));

export const follows = (node, other) =>
  Boolean(other?.word) && node.place > other.place;

/** The verbs of a concept's clause that are said: the main one and its helpers. */
export const verbsRound = (row, node) =>
  [row.ownerOf(node), ...row.siblings(node, 'aux')].filter(
    each => isVerb(each) && each.word,
  );

/** Where the verb that takes the person stands: the first word of any of them. */
export const finiteAt = (row, node) =>
  Math.min(
    ...verbsRound(row, node).flatMap(verb =>
      row.wordsOf(verb).map(({at}) => at),
    ),
  );

export const partsOf = (row, top, ...roles) =>
  row.branch(...row.childrenOf(top).filter(node => roles.includes(node.role)));

/** Concepts that are words of their own, or that such a word is built on. */
export const hosts = (row, nodes) =>
  nodes.filter(node => hostOf(row, node.word).id === node.id);

const clauseOf = (row, node) => {
  const owner = row.ownerOf(node);
  return owner ? row.branch(owner) : row.said;
};

export const leading = (row, node, top = node) => ({
  node,
  first: row.branch(top),
  then: without(clauseOf(row, top), row.branch(top)),
});

export const afterOwner = (row, role) =>
  row
    .withRole(role)
    .filter(node => follows(node, row.ownerOf(node)))
    .map(node => ({
      node,
      first: without(clauseOf(row, node), row.branch(node)),
      then: row.branch(node),
    }));

export const isDependentClause = (row, verb) => {
  const roles = row.childrenOf(verb).map(node => node.role);
  return (
    Boolean(verb.owner) &&
    !roles.includes('conj') &&
    (roles.includes('link') || roles.includes('s') || describesNoun(row, verb))
  );
};

export const describesNoun = (row, verb) =>
  ['s', 'o', 'place'].includes(row.ownerOf(verb).role) ||
  (row.ownerOf(verb).role === 'c' &&
    row.childrenOf(row.ownerOf(verb)).some(node => node.role === 'det'));

export const dependentClauses = row =>
  row.withRole('v').filter(verb => isDependentClause(row, verb));
