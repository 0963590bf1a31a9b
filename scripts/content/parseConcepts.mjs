import {MAX_CONCEPTS} from '../../src/config/limits.js';
import {bareLabel} from '../../src/utils/bareLabel.js';
import {refuse} from './ContentError.mjs';
import {checkGlyphs} from './fonts.mjs';

const OF_A_CLAUSE = 's o c v aux neg time place how aside x'.split(' ');
const OF_A_WORD = 'det num poss deg adj kind adp link conj'.split(' ');
const ROLES = [...OF_A_CLAUSE, ...OF_A_WORD];
const MARKED = /^([A-Za-z][\w'-]*)(?::(\w*)(\?)?(?:>(\S+))?)?$/;

const parseRole = marked => {
  const [, id, role, asks, owner] =
    marked.match(MARKED) ?? refuse(`"${marked}" should read name:role>owner`);
  if (!ROLES.includes(role)) {
    refuse(
      `${role ? `the role "${role}" is unknown` : `"${id}" has no role`}; use one of ${ROLES.join(', ')}`,
    );
  }
  if (OF_A_WORD.includes(role) && !owner) {
    refuse(`"${id}" needs its owner, as in ${id}:${role}>noun`);
  }
  return {id, role, owner, asks: asks && true};
};

const checkOwners = concepts => {
  const ownerOf = new Map(concepts.map(({id, owner}) => [id, owner]));
  for (const {id, owner} of concepts) {
    if (owner && !ownerOf.has(owner)) {
      refuse(`"${id}" has the unknown owner "${owner}"`);
    }
    if (concepts.reduce(above => ownerOf.get(above), id)) {
      refuse(`the owners of "${id}" run in a circle`);
    }
  }
  if (concepts.filter(({role, owner}) => role === 'v' && !owner).length > 1) {
    refuse('only one verb is the main one; give the other an owner');
  }
  return concepts;
};

/** One label for each concept, in any interface language, all different. */
export const parseLabels = (conceptIds, list = '') => {
  const labels = list.split(/ *\| */);
  if (labels.length !== conceptIds.length || labels.includes('')) {
    refuse(`expected one label for each of: ${conceptIds.join(' | ')}`);
  }
  const folded = labels.map(label => label.toLowerCase());
  const twin = labels.find((_, index) => folded.indexOf(folded[index]) < index);
  if (twin) {
    refuse(
      `two labels are "${twin}"; tell them apart, as in "the (butter)" and "the (fridge)"`,
    );
  }
  checkGlyphs(list);
  return labels;
};

export const labelAsGloss = label => bareLabel(label).replaceAll(' ', '-');

export const parseConcepts = (list, labelList) => {
  const concepts = (list || refuse('the concepts are missing'))
    .split(' ')
    .map(parseRole);
  const ids = concepts.map(concept => concept.id);
  if (new Set(ids).size < ids.length) {
    refuse('a concept is repeated; number the second one, as in I2');
  }
  if (ids.length > MAX_CONCEPTS) {
    refuse(`${ids.length} concepts; the limit is ${MAX_CONCEPTS}`);
  }
  const labels = parseLabels(ids, labelList);
  return checkOwners(concepts).map(({id, ...role}, order) => ({
    id,
    label: labels[order],
    order,
    ...role,
  }));
};

/** The concepts as one row builds them, after its own `roles` line. */
export const withRowRoles = (concepts, list) => {
  const overrides = list ? list.split(' ').map(parseRole) : [];
  const unknown = overrides.find(({id}) => !concepts.some(c => c.id === id));
  if (unknown) {
    refuse(`the roles name the unknown concept "${unknown.id}"`);
  }
  return checkOwners(
    concepts.map(concept => ({
      ...concept,
      ...overrides.find(({id}) => id === concept.id),
    })),
  );
};
