// The only grammar codes that a gloss may use. Each has a string that explains it.
export const GLOSS_LABELS = ['SUBJ', 'OBJ', 'TOPIC', 'Q', 'POLITE', 'HON'];
