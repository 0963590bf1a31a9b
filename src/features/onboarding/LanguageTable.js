import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import {LANGUAGES} from '../../config/languages';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import ChoiceMark from './ChoiceMark';

const MAX_SCALE = 1.2;

/** The eight languages once, with a column for each of the three questions. */
const LanguageTable = ({
  stack: {baseLang, layers},
  onPickUi,
  onPickBase,
  onPickLearning,
}) => {
  const t = useTranslator();
  const palette = usePalette();
  const questions = [
    {
      name: 'ui-lang',
      title: t('onboarding.uiLang'),
      chosen: [t.lang],
      onPick: onPickUi,
    },
    {
      name: 'base-lang',
      title: t('onboarding.baseLang'),
      chosen: [baseLang],
      fill: 'chosen',
      onPick: onPickBase,
    },
    {
      name: 'learn-lang',
      title: t('onboarding.learning'),
      chosen: layers,
      isMultiple: true,
      onPick: onPickLearning,
    },
  ];
  return (
    <Card flush style={styles.table}>
      <Heading size={16} maxFontSizeMultiplier={MAX_SCALE}>
        {t('onboarding.question')}
      </Heading>
      <View style={styles.head}>
        <View style={styles.language} />
        {questions.map(({name, title}) => (
          <AppText
            key={name}
            bold
            centred
            size={12}
            tone="quiet"
            maxFontSizeMultiplier={MAX_SCALE}
            style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      {LANGUAGES.map(({code, nativeName}) => (
        <View key={code} style={[styles.row, {borderColor: palette.tile}]}>
          <AppText
            lang={code}
            maxFontSizeMultiplier={MAX_SCALE}
            style={styles.language}>
            {nativeName}
          </AppText>
          {questions.map(({name, title, chosen, fill, isMultiple, onPick}) => (
            <ChoiceMark
              key={name}
              testID={`${name}-${code}`}
              aria-label={`${title}: ${nativeName}`}
              isChosen={chosen.includes(code)}
              isMultiple={isMultiple}
              fill={fill}
              disabled={isMultiple && code === baseLang}
              style={styles.cell}
              onPress={() => onPick(code)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  table: {paddingTop: 12, paddingBottom: 6, paddingLeft: 18, paddingRight: 8},
  head: {flexDirection: 'row', alignItems: 'flex-end', paddingVertical: 4},
  row: {flexDirection: 'row', alignItems: 'center', borderTopWidth: 1},
  language: {flex: 1.2},
  cell: {flex: 1},
});

export default LanguageTable;
