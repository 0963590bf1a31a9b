// A browser draws SVG itself, and the library's wrappers only slow it down.

export const Svg = 'svg';

export const Group = 'g';

export const Path = ({testID, ...props}) => (
  <path data-testid={testID} {...props} />
);
