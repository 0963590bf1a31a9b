import {Platform, StyleSheet, TextInput, View} from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {FONTS} from '../../config/look';
import {CARD_MARGIN} from '../../config/stageMetrics';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

// On iOS a change of font breaks off the Japanese word being typed. A phone
// draws what this font lacks in one of its own, which a browser may not have.
const FONT =
  Platform.OS === 'web' ? `${FONTS.regular}, ${FONTS.japanese}` : FONTS.regular;

const SearchField = ({query, onChange}) => {
  const t = useTranslator();
  const palette = usePalette();
  const prompt = t('library.search');
  return (
    <View style={[styles.field, {backgroundColor: palette.card}]}>
      <Icon name="search" size={20} tone="quiet" />
      <TextInput
        testID="search-field"
        aria-label={prompt}
        placeholder={prompt}
        placeholderTextColor={palette.quiet}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        style={[styles.input, {color: palette.text}]}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('library.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: CARD_MARGIN,
    marginTop: 0,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 24,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONT,
    fontSize: 16,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
