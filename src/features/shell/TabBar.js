import {Platform, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {leafCorners, MAX_PAGE_WIDTH, TAB_BAR_HEIGHT} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const ICONS = {favourites: 'star'};

// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// The stock bar sets labels in one font, and Japanese needs another.
const TabBar = ({state, navigation, insets}) => {
  const t = useTranslator();
  const palette = usePalette();
  const ground = {backgroundColor: palette.card, paddingBottom: insets.bottom};
  return (
    <View style={[styles.bar, ground]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name.toLowerCase();
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'text' : 'quiet';
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-selected={isCurrent}
              style={styles.tab}
              onPress={() => navigation.navigate(route.name)}>
              <View
                style={[
                  styles.leaf,
                  isCurrent && {backgroundColor: palette.page},
                ]}>
                <Icon name={ICONS[name] ?? name} size={22} tone={tone} />
              </View>
              <AppText
                bold={isCurrent}
                size={12}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {t(`tab.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {alignItems: 'center'},
  tabs: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
  },
  tab: {flex: 1, flexDirection: 'column'},
  leaf: {paddingHorizontal: 15, paddingVertical: 3, ...leafCorners(14)},
});

export default TabBar;
