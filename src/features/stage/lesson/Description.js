import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import LessonLine from '../../../components/LessonLine';
import {leafCorners, RADIUS} from '../../../config/look';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import WordParts from './WordParts';

/** What is said of an isolation, the most particular first. */
const Description = ({description, colours, testID, ...textProps}) => {
  const t = useTranslator();
  const palette = usePalette();
  const {
    title,
    romanization,
    isTrap,
    parts = [],
    remarks = [],
    lessons,
    explanation,
    elsewhere = [],
  } = description;
  const quotation = explanation && (
    <AppText
      size={14}
      style={[styles.explanation, {backgroundColor: palette.page}]}
      {...textProps}>
      {explanation}
    </AppText>
  );
  const line = lesson => (
    <LessonLine
      key={lesson.key}
      lesson={lesson}
      colours={colours}
      {...textProps}
    />
  );
  return (
    <View testID={testID} style={styles.description}>
      {title && (
        <View style={styles.heading}>
          <AppText bold size={18} style={styles.title} {...textProps}>
            {title}
          </AppText>
          {romanization && (
            <AppText size={14} tone="quiet" {...textProps}>
              {romanization}
            </AppText>
          )}
          {parts.length > 0 && (
            <WordParts parts={parts} colours={colours} {...textProps} />
          )}
          {isTrap && (
            <AppText
              bold
              size={12}
              tone="onAccent"
              style={[styles.tag, {backgroundColor: palette.chosen}]}
              {...textProps}>
              {t('lesson.trap')}
            </AppText>
          )}
        </View>
      )}
      {isTrap && quotation}
      {remarks.length > 0 && (
        <AppText size={14} {...textProps}>
          {remarks.join(t.lang === 'ja' ? '' : ' ')}
        </AppText>
      )}
      {lessons.map(line)}
      {!isTrap && quotation}
      {elsewhere.map(line)}
    </View>
  );
};

const styles = StyleSheet.create({
  description: {gap: 7},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexShrink: 1},
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    overflow: 'hidden',
    ...leafCorners(11),
  },
  explanation: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
});

export default Description;
