import {useNavigation, useRoute} from '@react-navigation/native';
import {FIRST_PHRASE_ID} from '../../data/catalogue';
import {openPhrase} from '../../store/stageStore';
import {useTranslator} from '../../hooks/useTranslator';
import ErrorPage from '../../components/ErrorPage';

const ScreenFailure = ({onReset}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const route = useRoute();
  const goBack = () => {
    // The phrase that broke the Stage would only break it again.
    if (route.name === 'Stage') {
      openPhrase(FIRST_PHRASE_ID);
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
    onReset();
  };
  return (
    <ErrorPage
      message={t('error.screen')}
      action={t('common.continue')}
      onPress={goBack}
    />
  );
};

export default ScreenFailure;
