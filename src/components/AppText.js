import {StyleSheet, Text, useWindowDimensions} from 'react-native';
import {FONTS} from '../config/look';
import {useJapaneseFont} from '../hooks/useJapaneseFont';
import {usePalette} from '../hooks/usePalette';
import {scriptRuns} from '../utils/scriptRuns';

const DEFAULT_SIZE = 16;

// A line must not break inside «-um».
const keepEndingsWhole = text => text.replace(/«-/g, '«-\u2060');

const BundledText = ({
  children,
  size = DEFAULT_SIZE,
  leading = 1.4,
  bold,
  centred,
  tone = 'text',
  lang,
  style,
  ...props
}) => {
  const palette = usePalette();
  const japaneseFont = {fontFamily: useJapaneseFont()};
  const runs = scriptRuns(keepEndingsWhole(String(children)));
  const allJapanese = runs.length === 1 && runs[0].isJapanese;
  const latinFont = bold ? styles.bold : styles.regular;
  return (
    <Text
      lang={lang}
      accessibilityLanguage={lang}
      style={[
        styles.text,
        allJapanese ? japaneseFont : latinFont,
        centred && styles.centred,
        {
          color: palette[tone],
          fontSize: size,
          lineHeight: Math.round(size * leading),
        },
        style,
      ]}
      {...props}>
      {runs.map((run, index) =>
        run.isJapanese && !allJapanese ? (
          <Text key={index} style={japaneseFont}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
};

// Android caps the font's size but not the line's height, so both are scaled here.
const CappedText = ({maxFontSizeMultiplier, size = DEFAULT_SIZE, ...props}) => {
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(fontScale, maxFontSizeMultiplier);
  return (
    <BundledText {...props} size={size * scale} allowFontScaling={false} />
  );
};

/** Text in the bundled fonts. `tone` names a palette colour. */
const AppText = props =>
  props.maxFontSizeMultiplier ? (
    <CappedText {...props} />
  ) : (
    <BundledText {...props} />
  );

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  regular: {fontFamily: FONTS.regular},
  bold: {fontFamily: FONTS.bold},
  centred: {textAlign: 'center'},
});

export default AppText;
