/** The navigator and Modal already answer Android's back button. */
export const useCloseOnBack = () => {};
