import {StyleSheet, Text} from 'react-native';
import {FONTS} from '../config/look';
import {usePalette} from '../hooks/usePalette';
import {scriptRuns} from '../utils/scriptRuns';

/** Text in the bundled fonts. `tone` names a palette colour. */
const AppText = ({
  children,
  size = 16,
  bold,
  centred,
  tone = 'text',
  lang,
  style,
  ...props
}) => {
  const palette = usePalette();
  const runs = scriptRuns(String(children));
  const allJapanese = runs.length === 1 && runs[0].isJapanese;
  const latinFont = bold ? styles.bold : styles.regular;
  return (
    <Text
      lang={lang}
      accessibilityLanguage={lang}
      style={[
        styles.text,
        allJapanese ? styles.japanese : latinFont,
        centred && styles.centred,
        {
          color: palette[tone],
          fontSize: size,
          lineHeight: Math.round(size * 1.4),
        },
        style,
      ]}
      {...props}>
      {runs.map((run, index) =>
        run.isJapanese && !allJapanese ? (
          <Text key={index} style={styles.japanese}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  regular: {fontFamily: FONTS.regular},
  bold: {fontFamily: FONTS.bold},
  japanese: {fontFamily: FONTS.japanese},
  centred: {textAlign: 'center'},
});

export default AppText;
