/** A phone has the test store only in development, where its mode plays offline. */
export const isOnline = () => true;
