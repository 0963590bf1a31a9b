import {ScrollView, StyleSheet, View} from 'react-native';
import {captionFor} from '../../alignment/wording';
import AppText from '../../components/AppText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useTranslator} from '../../store/useTranslator';
import Blank from './Blank';
import SpotStepper from './SpotStepper';
import {useThreadColours} from './useThreadColours';

const CaptionText = ({scene, isolation}) => {
  const t = useTranslator();
  const colours = useThreadColours(scene.phrase);
  const {title, body} = captionFor(scene, isolation, t);
  useAnnouncement(`${title}. ${body}`);

  const Frame = isolation.spot ? SpotStepper : Blank;
  return (
    <ScrollView contentContainerStyle={styles.content}>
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
              {title}
            </AppText>
          </View>
          <AppText size={13} style={styles.body}>
            {body}
          </AppText>
        </View>
      </Frame>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 18,
    paddingRight: 10,
    paddingVertical: 4,
  },
  text: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 3},
  dot: {width: 9, height: 9, borderRadius: 5},
  title: {flex: 1, marginLeft: 3},
  body: {lineHeight: 17},
});

export default CaptionText;
