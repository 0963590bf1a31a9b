/** A fault in the sources, worded for the person who edits them. */
export class ContentError extends Error {}

export const refuse = cause => {
  throw new ContentError(cause);
};

/** Runs one step, and files its fault under `place` so that others go on. */
export const attempt = (problems, place, step) => {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof ContentError)) {
      throw error;
    }
    problems.push(`${place}: ${error.message}`);
    return undefined;
  }
};
