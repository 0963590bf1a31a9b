import {FONTS} from '../../../config/look';
import {useJapaneseFont} from '../../../hooks/useJapaneseFont';
import {usePalette} from '../../../hooks/usePalette';

// Plain elements: react-native-web's Text costs more than all else in a tap.

const PLAIN = {
  position: 'relative',
  boxSizing: 'border-box',
  margin: 0,
  padding: 0,
  borderWidth: 0,
  borderStyle: 'solid',
  background: 'none',
  whiteSpace: 'nowrap',
  textAlign: 'center',
  userSelect: 'none',
};
const PRESSABLE = {...PLAIN, cursor: 'pointer'};
const COLUMN = {display: 'flex', flexDirection: 'column', alignItems: 'center'};

const element = (button, testID, style, children) =>
  button ? (
    <button
      type="button"
      data-testid={button.testID}
      lang={button.lang}
      aria-label={
        button.hint ? `${button.label}, ${button.hint}` : button.label
      }
      style={{...PRESSABLE, ...style}}
      onClick={event => {
        // The empty space behind would clear what this has just lit.
        event.stopPropagation();
        button.onPress(event);
      }}>
      {children}
    </button>
  ) : (
    <div data-testid={testID} style={{...PLAIN, ...style}}>
      {children}
    </div>
  );

export const Line = ({
  button,
  bold,
  tone,
  size,
  lineHeight,
  style,
  children,
}) => {
  const lettering = {
    color: usePalette()[tone],
    fontFamily: `${bold ? FONTS.bold : FONTS.regular}, ${useJapaneseFont()}`,
    fontSize: size,
    lineHeight: `${lineHeight}px`,
  };
  return element(button, undefined, {...lettering, ...style}, children);
};

export const Box = ({button, testID, style, children}) =>
  element(button, testID, {...COLUMN, ...style}, children);

/** An element of its own, so that a tap renders no word again. */
export const Dimming = ({opacity, children}) => (
  <div style={{opacity}}>{children}</div>
);
