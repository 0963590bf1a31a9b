import {
  afterOwner,
  dependentClauses,
  describesNoun,
  follows,
  hosts,
  isDependentClause,
  leading,
  without,
} from './findings.mjs';

export const CLAUSE_ORDER = {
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

  'relative-first': row =>
    dependentClauses(row)
      .filter(
        verb =>
          describesNoun(row, verb) &&
          follows(row.ownerOf(verb), verb) &&
          row.ownerOf(verb).word,
      )
      .map(verb => leading(row, verb)),

  'link-last': row => (row.isVerbFinal ? afterOwner(row, 'link') : []),
};
