import {afterOwner, hosts, without} from './findings.mjs';
import {isVerb, standsAlone} from './parseSentence.mjs';

const asWords = findings => findings.filter(({node}) => standsAlone(node));

export const NOUN_ORDER = {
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

  'head-last': row =>
    hosts(row, row.said)
      .filter(node => row.isVerbFinal && !isVerb(node) && node !== row.root)
      .map(node => ({
        node,
        first: without(row.branch(node), [node]),
        then: [node],
      })),
};
