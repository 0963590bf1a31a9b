import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {leafCorners} from '../../../config/look';
import {useSettings} from '../../../store/settingsStore';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';

const GlossSwitch = () => {
  const t = useTranslator();
  const palette = usePalette();
  const isOn = useSettings(state => state.showGlosses);
  const toggle = useSettings(state => state.toggleGlosses);
  const leaf = {backgroundColor: isOn ? palette.chosen : palette.card};
  return (
    <Touchable
      testID="gloss-switch"
      role="switch"
      aria-checked={isOn}
      aria-label={t('stage.glosses')}
      onPress={toggle}>
      <View style={[styles.leaf, leaf]}>
        <Icon name="glosses" size={20} tone={isOn ? 'onAccent' : 'text'} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  leaf: {paddingHorizontal: 9, paddingVertical: 5, ...leafCorners(15)},
});

export default memo(GlossSwitch);
