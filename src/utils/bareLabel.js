/** A concept's label without the bracket that tells it from its twin. */
export const bareLabel = label => label.replace(/ ?[(（].*[)）]$/, '');
