import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {cardWidth} from '../../alignment';
import {TAB_BAR_HEIGHT} from '../../config/look';
import {ACTION_BAR_HEIGHT, CAPTION_HEIGHT, HEADER_HEIGHT} from './controlSizes';

const CONTROLS =
  HEADER_HEIGHT + CAPTION_HEIGHT + ACTION_BAR_HEIGHT + TAB_BAR_HEIGHT;

/**
 * The card's size. It starts from what an upright phone leaves, so the first
 * frame already has its threads, and then follows the measured layout.
 */
export const useCardSize = () => {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(cardWidth(screen.width));
  const [height, setHeight] = useState(
    screen.height - insets.top - insets.bottom - CONTROLS,
  );
  const onLayout = ({nativeEvent: {layout}}) => {
    // A screen that another one covers measures as nothing.
    if (layout.width > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  };
  return {width, height, fontScale: screen.fontScale, onLayout};
};
