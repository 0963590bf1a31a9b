import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {cardWidth} from '../../alignment';
import {TAB_BAR_HEIGHT} from '../../config/look';
import {CARD_MARGIN} from '../../config/stageMetrics';
import {
  ACTION_BAR_HEIGHT,
  HEADER_HEIGHT,
  PANEL_GAP,
  panelHeight,
  sidePanelWidth,
} from './controlSizes';

/**
 * The sizes of the card and the lesson panel. They start from what the screen
 * should leave, so the first frame has its threads, and then follow `onLayout`.
 */
export const useStageSizes = rowCount => {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(screen.width - insets.left - insets.right);
  const [height, setHeight] = useState(
    screen.height - insets.top - insets.bottom - TAB_BAR_HEIGHT,
  );
  const onLayout = ({nativeEvent: {layout}}) => {
    // A screen that another one covers measures as nothing.
    if (layout.width > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  };

  const sideWidth = sidePanelWidth(screen);
  const room = height - HEADER_HEIGHT - ACTION_BAR_HEIGHT;
  const panel = sideWidth
    ? room - ACTION_BAR_HEIGHT
    : panelHeight(room, rowCount, screen.fontScale);
  return {
    onLayout,
    sideWidth,
    panelHeight: panel,
    cardWidth: cardWidth(width - sideWidth),
    cardHeight: sideWidth ? height - 2 * CARD_MARGIN : room - panel - PANEL_GAP,
  };
};
