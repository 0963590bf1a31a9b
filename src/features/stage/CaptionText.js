import {ScrollView, StyleSheet, View} from 'react-native';
import {captionFor} from '../../alignment/wording';
import AppText from '../../components/AppText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useTranslator} from '../../store/useTranslator';
import Blank from './Blank';
import SpotStepper from './SpotStepper';

const CaptionText = ({scene, isolation}) => {
  const t = useTranslator();
  const {title, body} = captionFor(scene, isolation, t);
  useAnnouncement(`${title}. ${body}`);

  const Frame = isolation.spot ? SpotStepper : Blank;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Frame style={styles.frame}>
        <View testID="caption" style={styles.text}>
          <AppText bold size={15}>
            {title}
          </AppText>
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
  body: {lineHeight: 17},
});

export default CaptionText;
