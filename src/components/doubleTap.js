const DOUBLE_TAP_MS = 350;

// How far the second tap may stray from the first. A mouse hardly moves.
const FINGER_SLOP = 24;
const MOUSE_SLOP = 3;

let lastTap = null;

const isOnLastTap = ({pageX, pageY, pointerType}) =>
  lastTap !== null &&
  Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <=
    (pointerType === 'mouse' ? MOUSE_SLOP : FINGER_SLOP);

const remember = tap => {
  lastTap = tap;
  const forget = () => {
    if (lastTap === tap) {
      lastTap = null;
    }
  };
  // The time runs from when the tap's result is drawn, however long that takes.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP_MS));
};

/**
 * Whether a press counts. The second half of a double tap does not, when the
 * first has put another `control` under the finger.
 */
export const acceptTap = (event, control, repeatable = false) => {
  const point = event?.nativeEvent;
  // A keyboard or a screen reader presses at no point.
  if (!point?.pageX) {
    return true;
  }
  if (
    isOnLastTap(point) &&
    control !== lastTap.control &&
    !(repeatable && lastTap.repeatable)
  ) {
    return false;
  }
  remember({pageX: point.pageX, pageY: point.pageY, control, repeatable});
  return true;
};
