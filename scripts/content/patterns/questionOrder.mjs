import {
  afterOwner,
  finiteAt,
  leading,
  verbsRound,
  without,
} from './findings.mjs';
import {isVerb, standsAlone} from './parseSentence.mjs';

const isInClause = (row, node) =>
  isVerb(row.ownerOf(node)) || row.ownerOf(node) === row.root;

export const QUESTION_ORDER = {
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

  'question-particle': row =>
    row
      .withRole('s')
      .filter(
        node => row.lang === 'tr' && /^m[iıuü]([sy]|$)/.test(node.word.text),
      )
      .map(node => ({node, first: without(row.said, [node]), then: [node]})),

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
};
