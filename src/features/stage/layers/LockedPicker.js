import {useNavigation} from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import LanguageGrid from '../../../components/LanguageGrid';
import {useTranslator} from '../../../hooks/useTranslator';

const LockedPicker = ({langs, onLeave}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const openPro = layer => {
    onLeave();
    navigation.navigate('Pro', {layer});
  };
  return (
    <>
      <AppText>{t('layers.locked')}</AppText>
      <Button
        testID="open-pro"
        label={t('pro.open')}
        onPress={() => openPro()}
      />
      <LanguageGrid locked testIDPrefix="pick" langs={langs} onPick={openPro} />
      <AppText centred size={14} tone="quiet">
        {t('layers.replaceHint')}
      </AppText>
    </>
  );
};

export default LockedPicker;
