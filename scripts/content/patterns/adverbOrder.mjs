import {
  DETAILS,
  finiteAt,
  follows,
  hosts,
  leading,
  partsOf,
  verbsRound,
  without,
} from './findings.mjs';
import {hostOf, isVerb, standsAlone} from './parseSentence.mjs';

export const ADVERB_ORDER = {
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

  aside: row =>
    row
      .withRole('aside')
      .filter(node => standsAlone(node) && !node.word.text.endsWith('ください'))
      .map(node => ({
        node,
        first: row.branch(node),
        then: without(row.said, row.branch(node)),
      })),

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
};
