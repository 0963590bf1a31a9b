import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import EmptySpace from '../EmptySpace';
import Threads from './Threads';
import {usePictureScroll} from './usePictureScroll';
import {useThreadColours} from './useThreadColours';
import WordRow from './WordRow';

/** Words, circles and threads from one layout, which pan together if wide. */
const Picture = ({scene, layout, viewWidth}) => {
  const scrollRef = usePictureScroll(scene.phrase.id, layout, 'x', viewWidth);
  const colours = useThreadColours(scene.phrase);
  const {rows, width, height} = layout;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}>
      <EmptySpace testID="picture" style={[styles.picture, {width, height}]}>
        <Threads layout={layout} colours={colours} />
        {rows.map(({lang}, rowIndex) => (
          <WordRow key={lang} {...{scene, layout, rowIndex, colours}} />
        ))}
      </EmptySpace>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The slack round the outer words must not add to what can be panned.
  picture: {overflow: 'hidden'},
});

export default memo(Picture);
