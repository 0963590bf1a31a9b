import {
  DETAILS,
  dependentClauses,
  finiteAt,
  follows,
  hosts,
  isDependentClause,
  partsOf,
  verbsRound,
  without,
} from './findings.mjs';
import {isVerb} from './parseSentence.mjs';

/** What completes a verb or predicate, if all of that stands before it. */
const closing = (row, node, top = node) => {
  const coordinated = row
    .childrenOf(top)
    .filter(
      child =>
        child.role === 'v' &&
        !isDependentClause(row, child) &&
        follows(child, node),
    );
  const first = hosts(
    row,
    without(partsOf(row, top, 's', 'v', ...DETAILS), [
      ...row.branch(...coordinated),
      ...(node === top ? [] : row.branch(node)),
    ]),
  );
  const isQuestionWord = other =>
    /^m[iıuü]/.test(other.word.text) && other.role === 's';
  return first.every(other => other.at <= node.at || isQuestionWord(other))
    ? [{node, first, then: [node]}]
    : [];
};

// Japanese grammar does not count these as verbs.
const isCopula = node =>
  /^(です|でした|だ|だった|でしょう)$|(じゃ|では)(ない|ありません)/.test(
    node.word.text,
  );

const closingVerbs = row =>
  hosts(row, row.isVerbFinal ? row.withRole('v', 'aux') : []).flatMap(node => {
    const owner = row.ownerOf(node);
    // A helper or a predicate takes over the clause of a verb that is a gap.
    if (isVerb(owner) && !owner.word && !isDependentClause(row, node)) {
      return closing(row, node, owner).map(found => ({
        ...found,
        first: [...found.first, ...hosts(row, partsOf(row, node, ...DETAILS))],
      }));
    }
    return node.role === 'v' ? closing(row, node) : [];
  });

/** Only particles, person endings and a "please" may come after the last verb. */
const endsSentence = (row, verb) =>
  hosts(row, row.said).every(
    node =>
      node.at <= row.wordsOf(verb).at(-1).at ||
      (['s', 'neg', 'aside'].includes(node.role) &&
        !partsOf(row, verb, 'link').length),
  );

const closingPredicates = row =>
  hosts(row, row.withRole('c'))
    .filter(node => row.isVerbFinal && !node.asks)
    .flatMap(node => {
      const owner = row.ownerOf(node);
      if (node === row.root) {
        return closing(row, node);
      }
      return !owner ||
        (owner.name === 'be' && (!owner.word || owner.at <= node.at + 1))
        ? closing(row, node, owner)
        : [];
    });

export const VERB_ORDER = {
  'verb-last': row =>
    closingVerbs(row).filter(
      ({node}) => !isCopula(node) && endsSentence(row, node),
    ),

  'verb-after': row =>
    closingVerbs(row).filter(
      ({node}) => !isCopula(node) && !endsSentence(row, node),
    ),

  'predicate-last': closingPredicates,

  'copula-last': row => closingVerbs(row).filter(({node}) => isCopula(node)),

  'second-verb-last': row =>
    row
      .withRole('v')
      .filter(
        verb =>
          row.lang === 'de' &&
          /^[a-zäöü].*(n|t)$/.test(verb.word.text) &&
          [
            ...partsOf(row, verb, 'aux').map(aux => aux.at),
            ...row
              .wordsOf(verb)
              .filter(({word}) =>
                /^(hab|ha[st]|bin|bist|ist|sind|seid|w[eiuü]rd|wirst)/i.test(
                  word.text,
                ),
              )
              .map(({at}) => at),
          ].some(at => at < verb.at),
      )
      .flatMap(verb => closing(row, verb))
      .map(found => ({
        ...found,
        first: [
          ...without(found.first, partsOf(row, found.node, 's')),
          ...partsOf(row, found.node, 'neg'),
        ],
      })),

  'clause-verb-last': row =>
    dependentClauses(row)
      .filter(verb => row.lang === 'de' && partsOf(row, verb, 'link').length)
      .flatMap(verb => closing(row, verb)),

  'verb-second': row =>
    row
      .withRole('s')
      .filter(
        node =>
          row.lang === 'de' &&
          !row.isQuestion &&
          finiteAt(row, node) > 0 &&
          finiteAt(row, node) < node.at,
      )
      .map(node => ({
        node,
        first: verbsRound(row, node),
        then: row.branch(node),
      })),

  'helper-after': row =>
    row
      .withRole('aux')
      .filter(node => node.name !== 'be')
      .filter(
        node =>
          row.isVerbFinal &&
          isVerb(row.ownerOf(node)) &&
          follows(node, row.ownerOf(node)),
      )
      .map(node => ({
        node,
        first: hosts(row, [
          row.ownerOf(node),
          ...partsOf(row, row.ownerOf(node), 's', ...DETAILS),
        ]),
        then: [node],
      })),

  'request-last': row =>
    row.said
      .filter(
        node =>
          node.name === 'please' &&
          /^(ください|お願いします)$/.test(node.word.text) &&
          node.at === row.words.length - 1,
      )
      .map(node => ({node, first: without(row.said, [node]), then: [node]})),
};
