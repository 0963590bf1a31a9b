import {useRef} from 'react';

// The theme's row, its free phrases and the first locked one.
const ROWS_TO_SHOW = 5;

/**
 * Scrolls the first phrases of a theme that was just opened into view. Call
 * `reveal` with the theme's row, and give the list `listProps`.
 */
export const useRevealTheme = () => {
  const listRef = useRef(null);
  const openedRow = useRef(null);

  // Until the list has grown, it cannot scroll as far as the new rows.
  const onContentSizeChange = () => {
    const list = listRef.current;
    const row = openedRow.current;
    openedRow.current = null;
    const last = row !== null && list.getLayout(row + ROWS_TO_SHOW - 1);
    if (!last) {
      return;
    }
    const showingLast = last.y + last.height - list.getWindowSize().height;
    const offset =
      Math.min(showingLast, list.getLayout(row).y) + list.getFirstItemOffset();
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({offset, animated: false});
    }
  };

  return {
    reveal: row => (openedRow.current = row),
    listProps: {ref: listRef, onContentSizeChange},
  };
};
