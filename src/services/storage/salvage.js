import {is} from 'valibot';

export const FORMAT_VERSION = 1;

const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const parseOrNothing = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/**
 * Reads stored text against a schema for each field. It keeps every field and
 * list entry that is sound, and says whether anything was not.
 */
export const salvage = (text, fields) => {
  const stored = parseOrNothing(text);
  if (stored?.version !== FORMAT_VERSION || !isRecord(stored.state)) {
    return {state: {}, damaged: true};
  }
  const state = {};
  let damaged = Object.keys(stored.state).some(name => !(name in fields));
  for (const [name, schema] of Object.entries(fields)) {
    const value = stored.state[name];
    if (is(schema, value)) {
      state[name] = value;
    } else if (value !== undefined) {
      damaged = true;
      if (schema.type === 'array' && Array.isArray(value)) {
        state[name] = value.filter(entry => is(schema.item, entry));
      }
    }
  }
  return {state, damaged};
};
