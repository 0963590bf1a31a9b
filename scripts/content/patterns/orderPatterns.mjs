import {hostOf, isVerb, standsAlone} from './parseSentence.mjs';

// Each finder returns what it sees in one row, as `{node, first, then}`: for
// the sake of `node`, the concepts of `first` stand before those of `then`.

const DETAILS = ['o', 'c', 'time', 'place', 'how'];
const ENDING_ROLES = ['s', 'o', 'poss', 'neg', 'aux', 'adp', 'link', 'deg'];
const CLITICS = {
  es: 'me te se lo la le nos los las les',
  fr: "me m' te t' se s' le la l' les lui leur nous vous en y",
  it: "mi ti si ci vi lo la l' li le gli ne me te ce",
  pt: 'me te se o a os as nos lhe',
};

const textOf = node => node.word.text.toLowerCase();
const without = (nodes, others) => nodes.filter(node => !others.includes(node));
const follows = (node, other) =>
  Boolean(other?.word) && node.place > other.place;
const isInClause = (row, node) =>
  isVerb(row.ownerOf(node)) || row.ownerOf(node) === row.root;

/** The verbs of a concept's clause that are said: the main one and its helpers. */
const verbsRound = (row, node) =>
  [row.ownerOf(node), ...row.siblings(node, 'aux')].filter(
    each => isVerb(each) && each.word,
  );

/** Where the verb that takes the person stands: the first word of any of them. */
const finiteAt = (row, node) =>
  Math.min(
    ...verbsRound(row, node).flatMap(verb =>
      row.wordsOf(verb).map(({at}) => at),
    ),
  );

const partsOf = (row, top, ...roles) =>
  row.branch(...row.childrenOf(top).filter(node => roles.includes(node.role)));

/** Concepts that are words of their own, or that such a word is built on. */
const hosts = (row, nodes) =>
  nodes.filter(node => hostOf(row, node.word).id === node.id);

const clauseOf = (row, node) => {
  const owner = row.ownerOf(node);
  return owner ? row.branch(owner) : row.said;
};

const leading = (row, node, top = node) => ({
  node,
  first: row.branch(top),
  then: without(clauseOf(row, top), row.branch(top)),
});

const afterOwner = (row, role) =>
  row
    .withRole(role)
    .filter(node => follows(node, row.ownerOf(node)))
    .map(node => ({
      node,
      first: without(clauseOf(row, node), row.branch(node)),
      then: row.branch(node),
    }));

const asWords = findings => findings.filter(({node}) => standsAlone(node));

const isDependentClause = (row, verb) => {
  const roles = row.childrenOf(verb).map(node => node.role);
  return (
    Boolean(verb.owner) &&
    !roles.includes('conj') &&
    (roles.includes('link') || roles.includes('s') || describesNoun(row, verb))
  );
};

const describesNoun = (row, verb) =>
  ['s', 'o', 'place'].includes(row.ownerOf(verb).role) ||
  (row.ownerOf(verb).role === 'c' &&
    row.childrenOf(row.ownerOf(verb)).some(node => node.role === 'det'));

const dependentClauses = row =>
  row.withRole('v').filter(verb => isDependentClause(row, verb));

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

export const ORDER_FINDERS = {
  'turned-round': row =>
    row.isTurned && !row.isVerbFinal && standsAlone(row.subject)
      ? [
          leading(row, row.subject),
          {
            node: row.subject,
            first: verbsRound(row, row.subject),
            then: row.withRole('o').filter(each => row.usualRole(each) === 's'),
          },
        ]
      : [],

  'pronoun-before-verb': row =>
    row
      .withRole('o')
      .filter(
        node =>
          CLITICS[row.lang]?.split(' ').includes(textOf(node)) &&
          verbsRound(row, node).some(verb => follows(verb, node)),
      )
      .map(node => ({
        ...leading(row, node),
        then: without(leading(row, node).then, [
          ...row.siblings(node, 'aside'),
          ...row
            .siblings(node, 's')
            .filter(each => each.word && !standsAlone(each)),
        ]),
      })),

  stranded: row =>
    afterOwner(row, 'adp')
      .filter(
        ({node, first}) =>
          row.lang === 'en' &&
          node.at === row.words.length - 1 &&
          first.some(each => each.asks),
      )
      .map(({node}) => ({
        node,
        first: without(row.said, [node]),
        then: [node],
      })),

  'question-word-first': row =>
    row.said
      .filter(node => node.asks && !row.isVerbFinal)
      .flatMap(node => {
        let top = node;
        while (row.ownerOf(top) && !isInClause(row, top)) {
          top = row.ownerOf(top);
        }
        const opens = row.said.every(
          other => other.at >= node.at || ['adp', 'aside'].includes(other.role),
        );
        return opens && top !== row.root ? [leading(row, node, top)] : [];
      }),

  postposition: row => afterOwner(row, 'adp'),

  'adjective-after': row =>
    row.isRomance ? asWords(afterOwner(row, 'adj')) : [],

  'kind-after': row => asWords(afterOwner(row, 'kind')),

  'amount-after': row =>
    row.lang === 'ja'
      ? asWords([
          ...afterOwner(row, 'num'),
          ...afterOwner(row, 'det').filter(({node}) => node.name === 'a'),
        ])
      : [],

  'owner-after': row =>
    row.isVerbFinal ? [] : asWords(afterOwner(row, 'poss')),

  'link-last': row => (row.isVerbFinal ? afterOwner(row, 'link') : []),

  'relative-first': row =>
    dependentClauses(row)
      .filter(
        verb =>
          describesNoun(row, verb) &&
          follows(row.ownerOf(verb), verb) &&
          row.ownerOf(verb).word,
      )
      .map(verb => leading(row, verb)),

  // A clause may have an adjective where other rows have a verb, or no verb at all.
  'clause-first': row =>
    row.nodes
      .filter(
        top => row.isVerbFinal && [top.role, row.usualRole(top)].includes('v'),
      )
      .filter(top => isDependentClause(row, top) && !describesNoun(row, top))
      .filter(
        top =>
          !row
            .childrenOf(top)
            .some(node => node.name === 'to' && node.role === 'link'),
      )
      .flatMap(top => {
        const clause = row.branch(top);
        const main = without(row.said, clause);
        const node = top.word ? top : hosts(row, clause).at(-1);
        const end = Math.max(
          ...main.filter(each => each.role !== 'aside').map(each => each.at),
        );
        return node?.at < end ? [{node, first: clause, then: main}] : [];
      }),

  'request-last': row =>
    row.said
      .filter(
        node =>
          node.name === 'please' &&
          /^(ください|お願いします)$/.test(node.word.text) &&
          node.at === row.words.length - 1,
      )
      .map(node => ({node, first: without(row.said, [node]), then: [node]})),

  aside: row =>
    row
      .withRole('aside')
      .filter(node => standsAlone(node) && !node.word.text.endsWith('ください'))
      .map(node => ({
        node,
        first: row.branch(node),
        then: without(row.said, row.branch(node)),
      })),

  'subject-after': row =>
    row
      .withRole('s')
      .filter(
        node =>
          ['es', 'it', 'pt'].includes(row.lang) &&
          standsAlone(node) &&
          verbsRound(row, node).some(verb => follows(node, verb)),
      )
      .map(node => ({
        node,
        first: [
          ...verbsRound(row, node),
          ...partsOf(row, row.ownerOf(node), 'neg', 'o', 'c', 'how'),
        ],
        then: row.branch(node),
      })),

  'verb-last': row =>
    closingVerbs(row).filter(({node}) => endsSentence(row, node)),

  'verb-after': row =>
    closingVerbs(row).filter(({node}) => !endsSentence(row, node)),

  'predicate-last': row =>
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
      }),

  'clause-verb-last': row =>
    dependentClauses(row)
      .filter(verb => row.lang === 'de' && partsOf(row, verb, 'link').length)
      .flatMap(verb => closing(row, verb)),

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

  'helper-after': row =>
    row
      .withRole('aux')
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

  'question-inversion': row =>
    row
      .withRole('s')
      .filter(node => !row.isVerbFinal && row.isQuestion && standsAlone(node))
      .map(node => ({
        node,
        first: [
          ...verbsRound(row, node),
          ...row
            .siblings(node, 'neg')
            .filter(neg => neg.at === finiteAt(row, node)),
        ],
        then: row.branch(node),
      })),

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

  'not-before': row =>
    row
      .withRole('neg')
      .filter(
        node =>
          ['es', 'it', 'pt'].includes(row.lang) &&
          verbsRound(row, node).length &&
          node.at < finiteAt(row, node),
      )
      .map(node => ({
        node,
        first: [node],
        then: [
          ...verbsRound(row, node),
          ...partsOf(row, row.ownerOf(node), 'o', 'c'),
          ...row
            .siblings(node, 's')
            .filter(each => each.word && !standsAlone(each)),
        ],
      })),

  'not-after': row =>
    row
      .withRole('neg')
      .filter(node => !(row.isVerbFinal && isVerb(hostOf(row, node.word))))
      .filter(node => verbsRound(row, node).some(verb => follows(node, verb)))
      .map(node => ({node, first: verbsRound(row, node), then: [node]})),

  'not-late': row =>
    row
      .withRole('neg')
      .filter(node => row.lang !== 'en' && !row.isRomance && standsAlone(node))
      .filter(node => /^(nicht|değil|yok|ありません|ない)/.test(node.word.text))
      .map(node => ({
        node,
        first: hosts(row, partsOf(row, row.ownerOf(node), ...DETAILS)),
        then: [node],
      })),

  'question-particle': row =>
    row
      .withRole('s')
      .filter(
        node => row.lang === 'tr' && /^m[iıuü]([sy]|$)/.test(node.word.text),
      )
      .map(node => ({node, first: without(row.said, [node]), then: [node]})),

  'head-last': row =>
    hosts(row, row.said)
      .filter(node => row.isVerbFinal && !isVerb(node) && node !== row.root)
      .map(node => ({
        node,
        first: without(row.branch(node), [node]),
        then: [node],
      })),

  'adverb-after-verb': row =>
    row
      .withRole('how', 'time')
      .filter(
        node =>
          ['fr', 'de', 'it'].includes(row.lang) &&
          row.branch(node).length === 1 &&
          node.at === finiteAt(row, node) + 1,
      )
      .map(node => ({node, first: verbsRound(row, node), then: [node]})),

  'time-early': row =>
    row
      .withRole('time')
      .filter(node => !node.asks)
      .filter(
        node =>
          row.isVerbFinal ||
          row.lang === 'de' ||
          row.branch(node).some(each => each.at === 0),
      )
      .map(node => leading(row, node))
      .map(found => ({
        ...found,
        then: hosts(row, found.then).filter(
          each => !(row.isVerbFinal && isVerb(each)),
        ),
      })),

  'object-by-verb': row =>
    row
      .withRole('o')
      .filter(node => {
        const verb = row.ownerOf(node);
        const between = row.said.filter(
          each => each.at > node.at && each.at < verb?.at,
        );
        return (
          row.isVerbFinal &&
          verb?.word &&
          follows(verb, node) &&
          !between.length
        );
      })
      .map(node => ({
        node,
        first: partsOf(row, row.ownerOf(node), 'place', 'how', 'time'),
        then: row.branch(node),
      })),

  'adverb-by-verb': row =>
    row
      .withRole('how')
      .filter(node => {
        const verb = row.ownerOf(node);
        return (
          row.isVerbFinal &&
          isVerb(verb) &&
          verb.word &&
          row.branch(node).length === 1 &&
          !row.said.some(each => each.at > node.at && each.at < verb.at) &&
          follows(verb, node)
        );
      })
      .map(node => ({
        node,
        first: partsOf(row, row.ownerOf(node), 's', 'o', 'place'),
        then: [node],
      })),

  ending: row =>
    row.said
      .filter(
        node =>
          row.lang !== 'en' &&
          hostOf(row, node.word).id !== node.id &&
          !['adj', 'kind'].includes(hostOf(row, node.word).role) &&
          (ENDING_ROLES.includes(node.role) || node.name === 'be'),
      )
      .map(node => ({node, first: row.said, then: [node]})),
};
