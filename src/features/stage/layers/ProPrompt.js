import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import {useTranslator} from '../../../hooks/useTranslator';

/** The lock is on a third layer, so the languages above it stay free to swap in. */
const ProPrompt = ({layer, onLeave, children}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const openPro = () => {
    onLeave();
    navigation.navigate('Pro', {layer});
  };
  return (
    <>
      <AppText>{t(layer ? 'layers.whichGoes' : 'layers.swapFree')}</AppText>
      {children}
      <View style={styles.lock}>
        <Icon name="lock" size={20} tone="quiet" />
        <AppText size={14} tone="quiet" style={styles.text}>
          {t('layers.locked')}
        </AppText>
      </View>
      <Button testID="open-pro" label={t('pro.open')} onPress={openPro} />
    </>
  );
};

const styles = StyleSheet.create({
  lock: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 6},
  text: {flex: 1},
});

export default ProPrompt;
