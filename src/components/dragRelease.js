// A browser follows the release of a drag with a click, which is not a tap.
let isReleasing = false;

export const noteDragRelease = () => {
  isReleasing = true;
  setTimeout(() => (isReleasing = false));
};

export const isDragRelease = () => isReleasing;
