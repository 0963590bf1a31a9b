const ROMANCE = ['es', 'fr', 'it', 'pt'];
const VERB_FINAL = ['tr', 'ja'];

/**
 * One row as a small tree of concepts, for the patterns to question. A node is
 * a concept with its role in this row, and its `word` unless it is a gap.
 */
export const parseSentence = (lang, row, phraseConcepts) => {
  const {words, rendering, roles} = row;
  const nodes = roles.map(concept => {
    const at =
      rendering.heads?.[concept.id] ??
      words.findIndex(word => word.conceptIds.includes(concept.id));
    const word = words[at];
    const part = word?.parts.findIndex(each => each.conceptId === concept.id);
    return {
      ...concept,
      name: concept.id.replace(/\d+$/, ''),
      word,
      at,
      // Pieces have an order within their word; fused concepts have none.
      place: word?.parts[part].text ? at + part / 10 : at,
      gap: rendering.gaps?.[concept.id],
    };
  });
  const byId = id => nodes.find(node => node.id === id);
  const isMainVerb = ({role, owner}) => role === 'v' && !owner;
  const root = byId(
    (roles.find(isMainVerb) ?? phraseConcepts.find(isMainVerb))?.id,
  );
  const ownerOf = node =>
    byId(node.owner) ?? (node === root || root?.owner ? undefined : root);
  const isUnder = (node, top) =>
    node === top || Boolean(ownerOf(node) && isUnder(ownerOf(node), top));
  const said = nodes.filter(node => node.word);
  const childrenOf = top => nodes.filter(node => ownerOf(node) === top);
  const usualRole = node => phraseConcepts.find(({id}) => id === node.id).role;
  const inMainClause = nodes.filter(node => ownerOf(node) === root);
  const subject = inMainClause.find(node => node.role === 's');
  const usualSubject = byId(
    phraseConcepts.find(({role, owner}) => role === 's' && !owner)?.id,
  );

  return {
    lang,
    words,
    nodes,
    said,
    root,
    ownerOf,
    childrenOf,
    isRomance: ROMANCE.includes(lang),
    isVerbFinal: VERB_FINAL.includes(lang),
    isQuestion: /[?？]/.test(rendering.fullText) || words.at(-1).text === 'か',
    usualRole,
    subject,
    /** Whether the row makes another of the people and things its subject. */
    isTurned:
      Boolean(subject?.word && usualSubject) &&
      subject !== usualSubject &&
      !['it', 'there'].includes(usualSubject.name) &&
      (usualSubject.word !== undefined || usualSubject.gap === 'context'),
    withRole: (...wanted) => said.filter(node => wanted.includes(node.role)),
    /** These concepts and all that belongs to them, as far as they are said. */
    branch: (...tops) =>
      said.filter(node => tops.some(top => isUnder(node, top))),
    /** The other parts of the clause or phrase that a concept stands in. */
    siblings: (node, ...wanted) =>
      childrenOf(ownerOf(node)).filter(
        other => other !== node && wanted.includes(other.role),
      ),
    /** Where the words of a concept stand, its head and the others. */
    wordsOf: node =>
      words.flatMap((word, at) =>
        word.conceptIds.includes(node.id) ? [{word, at}] : [],
      ),
  };
};

export const standsAlone = node => node.word.conceptIds.length === 1;

export const isVerb = node => node?.role === 'v' || node?.role === 'aux';

/** The concept that a merged word is built on; the others are its guests. */
export const hostOf = (sentence, word) => {
  const inWord = word.conceptIds.map(id =>
    sentence.nodes.find(node => node.id === id),
  );
  return sentence.isVerbFinal ? inWord[0] : (inWord.find(isVerb) ?? inWord[0]);
};
