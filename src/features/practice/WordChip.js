import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {spokenIn} from '../../components/spokenIn';
import Touchable from '../../components/Touchable';
import {RADIUS} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import {chipText} from './practiceRules';

const MARKS = {
  true: {tone: 'right', icon: 'tick', spoken: 'practice.slotRight'},
  false: {tone: 'wrong', icon: 'close', spoken: 'practice.slotWrong'},
};

/** A word to place. A taken one leaves its outline, so the others stay put. */
const WordChip = ({token, lang, mark, isTaken, ...props}) => {
  const t = useTranslator();
  const palette = usePalette();
  const {tone, icon, spoken} = MARKS[mark] ?? {};
  const word = chipText(token);
  return (
    <Touchable
      fill={tone ? undefined : 'tile'}
      disabled={isTaken}
      repeatable
      {...spokenIn(lang, word, [spoken && t(spoken)])}
      style={[styles.chip, tone && {borderColor: palette[tone]}]}
      {...props}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <View style={isTaken && styles.taken}>
        <AppText bold centred size={18} lang={lang} tone={tone}>
          {word}
        </AppText>
        {token.romanization && (
          <AppText centred size={12} tone="quiet">
            {token.romanization}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: 56,
    minHeight: 48,
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  taken: {opacity: 0},
});

export default WordChip;
