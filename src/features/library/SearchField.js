import {StyleSheet, TextInput, View} from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {FONTS} from '../../config/look';
import {CARD_MARGIN} from '../../config/stageMetrics';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import {scriptRuns} from '../../utils/scriptRuns';

const SearchField = ({query, onChange}) => {
  const t = useTranslator();
  const palette = usePalette();
  const prompt = t('library.search');
  const isJapanese = scriptRuns(query || prompt).some(run => run.isJapanese);
  const text = {
    color: palette.text,
    fontFamily: isJapanese ? FONTS.japanese : FONTS.regular,
  };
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
        style={[styles.input, text]}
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
    fontSize: 16,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
