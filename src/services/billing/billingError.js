const REFUSALS = ['offline', 'cancelled', 'pending', 'unavailable'];

/** `code` is `error`, or one of the refusals. */
export const billingError = code => Object.assign(new Error(code), {code});

export const refusalOf = error =>
  REFUSALS.includes(error?.code) ? error.code : 'error';
