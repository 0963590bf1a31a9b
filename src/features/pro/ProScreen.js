import AppText from '../../components/AppText';
import PrivacyAndTerms from '../../components/PrivacyAndTerms';
import ScrollPage from '../../components/ScrollPage';
import {APP_NAME} from '../../config/app';
import {useStoreNews} from '../../hooks/useStoreNews';
import {useTranslator} from '../../hooks/useTranslator';
import {billing} from '../../services/billing';
import {useIsPro} from '../../store/entitlementStore';
import Benefits from './Benefits';
import Offer from './Offer';
import StoreAnswer from './StoreAnswer';
import {useProducts} from './useProducts';
import {useUnlock} from './useUnlock';

/** `route.params` names what was locked: a `phraseId` or a `layer`. */
const ProScreen = ({navigation, route}) => {
  const t = useTranslator();
  const isPro = useIsPro();
  const news = useStoreNews();
  const {products, refusal, reload} = useProducts();
  useUnlock(route.params);

  // The answer is the page's footer, so it shows wherever the plans are scrolled.
  let answer = news && <StoreAnswer message={news} />;
  if (isPro) {
    const label = t('common.continue');
    answer = (
      <StoreAnswer
        message={t('store.success')}
        tone="right"
        action={{testID: 'pro-done', label, onPress: navigation.goBack}}
      />
    );
  } else if (!products) {
    const label = t('common.retry');
    const canRetry = refusal && refusal !== 'unavailable';
    answer = (
      <StoreAnswer
        message={t(`store.${refusal ?? 'loading'}`)}
        action={canRetry && {testID: 'reload-plans', label, onPress: reload}}
      />
    );
  }

  return (
    <ScrollPage
      title={`${APP_NAME} Pro`}
      onClose={navigation.goBack}
      footer={answer}>
      <Benefits />
      {billing.isTestStore && (
        <AppText centred size={14} tone="quiet">
          {t('pro.testStore')}
        </AppText>
      )}
      {products && !isPro && (
        <>
          <Offer products={products} />
          <PrivacyAndTerms fill="page" />
        </>
      )}
    </ScrollPage>
  );
};

export default ProScreen;
