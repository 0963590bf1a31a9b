import {StyleSheet, View} from 'react-native';
import {isolateWord} from '../../alignment';
import AppText from '../../components/AppText';
import Target from './Target';

// A phone may set a word a little wider than it was measured, so each line is
// centred in a box far wider than it needs.
const BOX_EM = 24;

const Word = ({row, item, type, label}) => {
  const {lang} = row;
  const {token, tokenIndex, target, x, left, right} = item;
  const {before = '', text, after = '', conceptIds} = token;
  const width = BOX_EM * type.size;
  const box = {
    width,
    left: x - width / 2 - target.left,
    top: row.top - target.top,
  };
  // Punctuation hangs outside, so the word itself is centred on its thread.
  const wordLine = {
    left: (left + right) / 2 - x,
    marginBottom: row.smallTop - row.top - type.lineHeight,
  };
  const smallLine = note => (
    <AppText
      size={type.smallSize}
      tone="quiet"
      allowFontScaling={false}
      style={{lineHeight: type.smallLineHeight}}>
      {note}
    </AppText>
  );

  return (
    <Target
      testID={`token-${lang}-${tokenIndex}`}
      aria-label={label}
      lang={lang}
      accessibilityLanguage={lang}
      box={target}
      subject={{conceptIds, lang, tokenIndex}}
      isolation={isolateWord(row, tokenIndex)}>
      <View style={[styles.lines, box]}>
        <AppText
          bold
          size={type.size}
          tone={conceptIds.length ? 'text' : 'quiet'}
          allowFontScaling={false}
          style={wordLine}>
          {before + text + after}
        </AppText>
        {token.romanization && smallLine(token.romanization)}
        {type.showGlosses && smallLine(token.gloss)}
      </View>
    </Target>
  );
};

const styles = StyleSheet.create({
  lines: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'none',
    userSelect: 'none',
  },
});

export default Word;
