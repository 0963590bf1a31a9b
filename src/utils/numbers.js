export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

export const sum = numbers => numbers.reduce((total, each) => total + each, 0);
