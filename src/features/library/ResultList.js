import {useEffect, useRef, useState} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import PhraseRow from '../../components/PhraseRow';

const SHORTEST_ROW = 52;
// Less than the title, the field and the tabs take, so a screenful overflows.
const ROUND_THE_LIST = 150;

/**
 * Draws a screenful, and more as it is scrolled. FlashList would measure every
 * row again at every keystroke.
 */
const ResultList = ({query, results}) => {
  const {height} = useWindowDimensions();
  const screenful = Math.ceil((height - ROUND_THE_LIST) / SHORTEST_ROW);
  const [reach, setReach] = useState({query, screens: 1});
  if (reach.query !== query) {
    setReach({query, screens: 1});
  }
  const listRef = useRef(null);
  const offset = useRef(0);
  useEffect(() => {
    // Even a scroll to where the list already is makes a browser lay it out.
    if (offset.current) {
      listRef.current.scrollTo({y: 0, animated: false});
    }
  }, [query]);

  const onScroll = ({nativeEvent: {contentOffset}}) => {
    offset.current = contentOffset.y;
    const screens = Math.ceil(contentOffset.y / (screenful * SHORTEST_ROW)) + 2;
    if (contentOffset.y > 0 && screens > reach.screens) {
      setReach({query, screens});
    }
  };

  return (
    <ScrollView
      ref={listRef}
      testID="search-results"
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onScrollBeginDrag={Keyboard.dismiss}>
      {results.slice(0, reach.screens * screenful).map((result, place) => (
        // Keyed by place, so a keystroke rewrites rows and mounts none.
        <PhraseRow key={place} {...result} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: 8},
});

export default ResultList;
