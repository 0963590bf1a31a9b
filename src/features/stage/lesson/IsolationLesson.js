import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Dialog from '../../../components/Dialog';
import {TOUCH_TARGET} from '../../../config/look';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {usePalette, useThreadColours} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {describeIsolation, readAloud} from '../../../lessons/describeIsolation';
import {MAX_PANEL_SCALE} from '../controlSizes';
import Description from './Description';
import FollowUp from './FollowUp';
import LessonStepper from './LessonStepper';
import PillButton from './PillButton';
import TextFade from './TextFade';

const TOP = 8;
// Below this height, buttons under a word would leave it no room to speak.
const ROOM_FOR_BUTTONS = 170;

/** The panel while something is lit. What does not fit opens in a dialog. */
const IsolationLesson = ({scene, isolation, height}) => {
  const t = useTranslator();
  const palette = usePalette();
  const colours = useThreadColours(scene.phrase);
  const description = useMemo(
    () => describeIsolation(scene, isolation, t),
    [scene, isolation, t],
  );
  const [textHeight, setTextHeight] = useState(0);
  const [opened, open] = useState(null);
  useAnnouncement(readAloud(description));

  const {lesson} = isolation;
  const firstLesson = description.lessons[0] ?? description.elsewhere?.[0];
  const followUp = <FollowUp scene={scene} lesson={firstLesson} />;
  const hasBar = Boolean(lesson) || height >= ROOM_FOR_BUTTONS;
  const overflows = TOP + textHeight > height - (hasBar ? TOUCH_TARGET : 0);
  // In a strip, the follow-up is behind "More" even when the text fits.
  const hasMore = overflows || (!hasBar && firstLesson !== undefined);
  const more = hasMore && (
    <PillButton
      testID="lesson-more"
      label={t('lesson.more')}
      icon="up"
      onPress={() => open(description)}
    />
  );

  return (
    <>
      <View style={styles.window}>
        <View
          style={[styles.text, !hasBar && styles.besideButton]}
          onLayout={event => setTextHeight(event.nativeEvent.layout.height)}>
          <Description
            testID="caption"
            description={description}
            colours={colours}
            maxFontSizeMultiplier={MAX_PANEL_SCALE}
          />
        </View>
        {overflows && <TextFade colour={palette.card} />}
        {!hasBar && <View style={styles.corner}>{more}</View>}
      </View>
      {hasBar && (
        <View style={styles.bar}>
          {followUp}
          <View style={styles.spacer} />
          {more}
          {lesson && !lesson.trap && (
            <LessonStepper lessons={scene.lessons} lesson={lesson} />
          )}
        </View>
      )}
      {opened === description && (
        <Dialog title={scene.rows[0].fullText} onClose={() => open(null)}>
          <Description
            testID="full-caption"
            description={description}
            colours={colours}
          />
          <View style={styles.start}>{followUp}</View>
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  window: {flex: 1, overflow: 'hidden'},
  text: {position: 'absolute', top: TOP, left: 16, right: 14},
  besideButton: {right: 84},
  corner: {position: 'absolute', right: 10, bottom: 4},
  bar: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 12,
    marginBottom: 2,
  },
  spacer: {flex: 1},
  start: {alignItems: 'flex-start'},
});

export default IsolationLesson;
