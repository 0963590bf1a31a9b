import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {isolateWord} from '../../../alignment';
import AppText from '../../../components/AppText';
import Target from './Target';

// A phone may set a word a little wider than it was measured, so each line is
// centred in a box that is wider than it needs.
const SLACK = 1.4;

const Word = ({row, item, type, label}) => {
  const {lang} = row;
  const {token, tokenIndex, target, x, left, right, reach} = item;
  const {before = '', text, after = '', conceptIds} = token;
  const box = {
    width: 2 * SLACK * reach,
    left: x - SLACK * reach - target.left,
    top: row.top - row.target.top,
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
      target={target}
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

// Moving a row changes nothing within it, so most words need no new render.
const looksTheSame = (before, after) =>
  before.label === after.label &&
  shallow(before.type, after.type) &&
  shallow(before.item.target, after.item.target) &&
  before.item.token === after.item.token &&
  before.item.x === after.item.x;

export default memo(Word, looksTheSame);
