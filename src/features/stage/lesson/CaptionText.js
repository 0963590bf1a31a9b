import {StyleSheet, View} from 'react-native';
import {captionFor} from '../../../alignment/wording';
import AppText from '../../../components/AppText';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useStage} from '../../../store/stageStore';
import {useTranslator} from '../../../hooks/useTranslator';
import SpotStepper from './SpotStepper';
import {useThreadColours} from '../picture/useThreadColours';

const CaptionText = ({scene}) => {
  const t = useTranslator();
  const colours = useThreadColours(scene.phrase);
  const isolation = useStage(state => state.isolation);
  const caption = isolation && captionFor(scene, isolation, t);
  useAnnouncement(caption && `${caption.title}. ${caption.body}`);
  if (!caption) {
    return null;
  }

  const Frame = isolation.spot ? SpotStepper : View;
  return (
    <Frame style={styles.frame}>
      <View testID="caption" style={styles.text}>
        <View style={styles.titleLine}>
          {isolation.conceptIds.map((id, index) => (
            <View
              key={index}
              style={[styles.dot, {backgroundColor: colours[id]}]}
            />
          ))}
          <AppText bold size={15} style={styles.title}>
            {caption.title}
          </AppText>
        </View>
        <AppText size={13} style={styles.body}>
          {caption.body}
        </AppText>
      </View>
    </Frame>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 18,
    paddingRight: 10,
  },
  text: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 3},
  dot: {width: 9, height: 9, borderRadius: 5},
  title: {flex: 1, marginLeft: 3},
  body: {lineHeight: 17},
});

export default CaptionText;
