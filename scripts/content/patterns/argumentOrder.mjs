import {follows, leading, partsOf, verbsRound, without} from './findings.mjs';
import {hostOf, standsAlone} from './parseSentence.mjs';

const ENDING_ROLES = ['s', 'o', 'poss', 'neg', 'aux', 'adp', 'link', 'deg'];

const CLITICS = {
  es: 'me te se lo la le nos los las les',
  fr: "me m' te t' se s' le la l' les lui leur nous vous en y",
  it: "mi ti si ci vi lo la l' li le gli ne me te ce",
  pt: 'me te se o a os as nos lhe',
};

const textOf = node => node.word.text.toLowerCase();

export const ARGUMENT_ORDER = {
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
