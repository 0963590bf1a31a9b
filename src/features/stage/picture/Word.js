import {memo} from 'react';
import {useTranslator} from '../../../hooks/useTranslator';
import {pickWord} from '../../../lessons/isolation';
import {linkedWords, shownGloss} from '../../../lessons/naming';
import {Box, Line} from './lettering';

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
    position: 'absolute',
    ...row.target,
    left,
    width: right - left,
    paddingTop: row.top - row.target.top,
    paddingLeft: textLeft - left,
    paddingRight: right - textRight,
  };
};

/** A word on its own is a single Text, since eight rows have forty of them. */
const Word = ({layout: {rows, type}, rowIndex, item, opacity, onPick}) => {
  const t = useTranslator();
  const row = rows[rowIndex];
  const {lang} = row;
  const {token, tokenIndex, x, left, right, reach} = item;
  const {before = '', text, after = ''} = token;
  const links = linkedWords(rows, rowIndex, token).join(', ');
  const button = onPick && {
    testID: `token-${lang}-${tokenIndex}`,
    lang,
    label: text,
    hint: links ? t('stage.linksTo', {links}) : shownGloss(token),
    onPress: event => onPick(event, pickWord(lang, tokenIndex)),
  };
  const wordLine = (style, lineButton) => (
    <Line
      bold
      tone={token.conceptIds.length ? 'text' : 'quiet'}
      size={type.size}
      lineHeight={type.lineHeight}
      button={lineButton}
      style={style}>
      {before + text + after}
    </Line>
  );
  // Punctuation hangs outside, so the word itself is centred on its thread.
  const centre = (left + right) / 2;
  const smallLines = [
    token.romanization,
    type.showGlosses && shownGloss(token),
  ].filter(Boolean);

  if (!smallLines.length) {
    const box = boxRound(row, item, centre, right - centre);
    const paddingBottom = box.height - box.paddingTop - type.lineHeight;
    return wordLine({...box, paddingBottom, opacity}, button);
  }
  return (
    <Box button={button} style={{...boxRound(row, item, x, reach), opacity}}>
      {wordLine({
        left: centre - x,
        marginBottom: row.smallTop - row.top - type.lineHeight,
      })}
      {smallLines.map((line, index) => (
        <Line
          key={index}
          tone="quiet"
          size={type.smallSize}
          lineHeight={type.smallLineHeight}>
          {line}
        </Line>
      ))}
    </Box>
  );
};

export default memo(Word);
