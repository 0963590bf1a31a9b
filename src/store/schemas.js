import {fallback, isoTimestamp, pipe, string} from 'valibot';

export const timestamp = pipe(string(), isoTimestamp());

/** A time that nothing depends on, so its damage costs no entry. */
export const incidentalTime = fallback(timestamp, new Date(0).toISOString());
