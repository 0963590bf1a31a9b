import {isoTimestamp, pipe, string} from 'valibot';

export const timestamp = pipe(string(), isoTimestamp());
