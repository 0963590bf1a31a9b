/** `code` is `offline`, `cancelled`, `error` or `unavailable`. */
export const billingError = code => Object.assign(new Error(code), {code});
