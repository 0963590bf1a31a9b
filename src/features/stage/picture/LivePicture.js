import {memo, useRef} from 'react';
import {ScrollView} from 'react-native';
import {acceptTap} from '../../../components/doubleTap';
import {useIsolation} from '../../../hooks/useScene';
import {useStage} from '../../../store/stageStore';
import EmptySpace from '../EmptySpace';
import Picture from './Picture';
import {usePictureScroll} from './usePictureScroll';

// Quick taps from word to word all count, but not one meant for a dialog.
const pickByTap = (event, pick) =>
  acceptTap(event, 'picture') && useStage.getState().togglePick(pick);

// The only part of the card that a tap renders again.
const IsolatedPicture = ({scene, layout}) => (
  <Picture
    scene={scene}
    layout={layout}
    isolation={useIsolation(scene)}
    onPick={pickByTap}
  />
);

/** The picture that answers taps, and pans as one if it is too wide. */
const LivePicture = ({scene, layout, viewWidth}) => {
  const scrollRef = useRef(null);
  usePictureScroll(scrollRef, scene, layout, 'x', viewWidth);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}>
      <EmptySpace testID="picture">
        <IsolatedPicture scene={scene} layout={layout} />
      </EmptySpace>
    </ScrollView>
  );
};

export default memo(LivePicture);
