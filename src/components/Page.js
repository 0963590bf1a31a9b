import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_PAGE_WIDTH} from '../config/look';
import {usePalette} from '../hooks/usePalette';

/** The sky-blue ground: one centred column, clear of notches and bars. */
const Page = ({children, aboveTabs, maxWidth = MAX_PAGE_WIDTH}) => {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const palette = usePalette();
  const ground = {
    backgroundColor: palette.page,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.page, ground]}>
      <View style={[styles.column, {maxWidth}]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%'},
});

export default Page;
