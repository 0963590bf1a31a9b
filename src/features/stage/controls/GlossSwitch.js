import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {useSettings} from '../../../store/settingsStore';

/** A small switch over its name. The stock one is too large for the header. */
const GlossSwitch = () => {
  const t = useTranslator();
  const palette = usePalette();
  const isOn = useSettings(state => state.showGlosses);
  const toggle = useSettings(state => state.toggleGlosses);
  const track = {
    backgroundColor: isOn ? palette.chosen : palette.card,
    borderColor: isOn ? palette.chosen : palette.quiet,
  };
  return (
    <Touchable
      testID="gloss-switch"
      role="switch"
      aria-checked={isOn}
      aria-label={t('stage.glosses')}
      style={styles.target}
      onPress={toggle}>
      <View style={[styles.track, isOn && styles.on, track]}>
        <View
          style={[
            styles.knob,
            {backgroundColor: isOn ? palette.onAccent : palette.quiet},
          ]}
        />
      </View>
      <AppText size={12} allowFontScaling={false}>
        {t('stage.glossSwitch')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {flexDirection: 'column', paddingTop: 3, paddingHorizontal: 5},
  track: {width: 34, padding: 2, borderWidth: 1.5, borderRadius: 10},
  on: {alignItems: 'flex-end'},
  knob: {width: 12, height: 12, borderRadius: 6},
});

export default memo(GlossSwitch);
