import {memo} from 'react';
import {Platform, Pressable, StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {DIMMED_OPACITY} from '../../../config/look';
import {useTranslator} from '../../../hooks/useTranslator';
import {pickWord} from '../../../lessons/isolation';
import {linkedWords, shownGloss} from '../../../lessons/naming';

// A phone may set a word a little wider than it was measured.
const SLACK = 3;

/** A box that covers the touch target, padded to centre its text on `centre`. */
const boxRound = (row, {target}, centre, halfWidth) => {
  const [textLeft, textRight] = [
    centre - halfWidth - SLACK,
    centre + halfWidth + SLACK,
  ];
  const left = Math.min(target.left, textLeft);
  const right = Math.max(target.left + target.width, textRight);
  return {
    ...row.target,
    left,
    width: right - left,
    paddingTop: row.top - row.target.top,
    paddingLeft: textLeft - left,
    paddingRight: right - textRight,
  };
};

// VoiceOver reads a label in the word's voice, so the links go in the hint. A
// browser has no hints.
const spoken = (word, links) =>
  Platform.OS === 'web'
    ? {'aria-label': links ? `${word}, ${links}` : word}
    : {'aria-label': word, accessibilityHint: links};

/** A word on its own is a single Text, since eight rows have forty of them. */
const Word = ({layout: {rows, type}, rowIndex, item, isLit, onPick}) => {
  const t = useTranslator();
  const row = rows[rowIndex];
  const {lang} = row;
  const {token, tokenIndex, x, left, right, reach} = item;
  const {before = '', text, after = ''} = token;
  const links = linkedWords(rows, rowIndex, token).join(', ');
  const button = onPick && {
    testID: `token-${lang}-${tokenIndex}`,
    role: 'button',
    lang,
    accessibilityLanguage: lang,
    ...spoken(text, links ? t('stage.linksTo', {links}) : shownGloss(token)),
    onPress: event => onPick(event, pickWord(lang, tokenIndex)),
  };
  const place = [styles.word, !isLit && styles.dimmed];
  const letters = {
    bold: true,
    centred: true,
    size: type.size,
    tone: token.conceptIds.length ? 'text' : 'quiet',
    allowFontScaling: false,
    children: before + text + after,
  };
  // Punctuation hangs outside, so the word itself is centred on its thread.
  const centre = (left + right) / 2;
  const smallLines = [
    token.romanization,
    type.showGlosses && shownGloss(token),
  ].filter(Boolean);

  if (!smallLines.length) {
    const box = boxRound(row, item, centre, right - centre);
    return (
      <AppText
        {...letters}
        {...button}
        style={[
          place,
          box,
          {paddingBottom: box.height - box.paddingTop - type.lineHeight},
        ]}
      />
    );
  }
  const wordLine = {
    left: centre - x,
    marginBottom: row.smallTop - row.top - type.lineHeight,
  };
  return (
    <Pressable
      disabled={!button}
      {...button}
      style={[place, boxRound(row, item, x, reach)]}>
      <AppText {...letters} style={[styles.line, wordLine]} />
      {smallLines.map((line, index) => (
        <AppText
          key={index}
          size={type.smallSize}
          tone="quiet"
          allowFontScaling={false}
          style={[styles.line, {lineHeight: type.smallLineHeight}]}>
          {line}
        </AppText>
      ))}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  word: {position: 'absolute', userSelect: 'none'},
  line: {alignSelf: 'center', pointerEvents: 'none'},
  dimmed: {opacity: DIMMED_OPACITY},
});

export default memo(Word);
