import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import {TOUCH_TARGET} from '../../../config/look';
import {useThreadColours} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {useStage} from '../../../store/stageStore';
import {clamp} from '../../../utils/numbers';
import {MAX_PANEL_SCALE} from '../controlSizes';
import KeyButton from './KeyButton';
import LessonButton from './LessonButton';
import OfferLine from './OfferLine';
import SpotCount from './SpotCount';

const COUNTS_HEIGHT = TOUCH_TARGET + 4;
const LINE_HEIGHT = 46;

/** The panel at rest: the counts, and as many lessons as fit. */
const Overview = ({scene, height}) => {
  const t = useTranslator();
  const {fontScale} = useWindowDimensions();
  const colours = useThreadColours(scene.phrase);
  const offer = useStage(state => state.offer);
  const lineHeight = LINE_HEIGHT * clamp(fontScale, 1, MAX_PANEL_SCALE);
  const lineCount = Math.max(
    1,
    Math.floor((height - COUNTS_HEIGHT) / lineHeight),
  );
  const {lessons, spots, rows} = scene;
  const count = (kind, {length}) => <SpotCount kind={kind} count={length} />;

  return (
    <>
      <View style={styles.counts}>
        {count('crossing', spots.crossings)}
        {count('merge', spots.merges)}
        {count('gap', spots.gaps)}
        <KeyButton />
      </View>
      {offer && <OfferLine offer={offer} height={lineHeight} />}
      {lessons
        .slice(0, offer ? lineCount - 1 : lineCount)
        .map((lesson, index) => (
          <LessonButton
            key={index}
            testID={`lesson-${index}`}
            lesson={lesson}
            colours={colours}
            height={lineHeight}
          />
        ))}
      {!lessons.length && !offer && (
        <AppText
          centred
          size={14}
          tone="quiet"
          maxFontSizeMultiplier={MAX_PANEL_SCALE}
          style={styles.nothing}>
          {t(rows.length > 1 ? 'note.noSpots' : 'stage.hint')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  counts: {
    height: COUNTS_HEIGHT,
    flexDirection: 'row',
    gap: 4,
    paddingTop: 4,
    paddingLeft: 10,
    paddingRight: 2,
  },
  nothing: {paddingHorizontal: 16, paddingTop: 6},
});

export default memo(Overview);
