import {safeParse} from 'valibot';

export const FORMAT_VERSION = 1;

/** A later release stored this. It is neither read nor replaced. */
export class NewerFormatError extends Error {}

const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const parseOrNothing = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const soundEntries = (schema, list) =>
  list
    .map(entry => safeParse(schema, entry))
    .filter(result => result.success)
    .map(result => result.output);

/**
 * Reads stored text against a schema for each field. It keeps every field and
 * list entry that is sound, and says whether anything was not. A field that
 * it does not know is kept too, for the later release that added it.
 */
export const salvage = (text, fields) => {
  const stored = parseOrNothing(text);
  if (Number.isInteger(stored?.version) && stored.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  if (stored?.version !== FORMAT_VERSION || !isRecord(stored.state)) {
    return {state: {}, damaged: true};
  }
  const state = {...stored.state};
  const known = Object.keys(fields).filter(name => name in state);
  let damaged = !known.length && Object.keys(state).length > 0;
  for (const name of known) {
    const schema = fields[name];
    const {success, output} = safeParse(schema, state[name]);
    damaged ||= !success;
    if (success) {
      state[name] = output;
    } else if (schema.type === 'array' && Array.isArray(state[name])) {
      state[name] = soundEntries(schema.item, state[name]);
    } else {
      delete state[name];
    }
  }
  return {state: known.length ? state : {}, damaged};
};
