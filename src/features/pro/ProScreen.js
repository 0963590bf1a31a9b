import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ScrollPage from '../../components/ScrollPage';
import StatusLine from '../../components/StatusLine';
import {APP_NAME} from '../../config/app';
import {billing} from '../../services/billing';
import {useIsPro} from '../../store/entitlementStore';
import {useSettings} from '../../store/settingsStore';
import {openPhrase} from '../../store/stageStore';
import {useTranslator} from '../../hooks/useTranslator';
import Benefits from './Benefits';
import Offer from './Offer';

/** `route.params` names what was locked: a `phraseId` or a `layer`. */
const ProScreen = ({navigation, route}) => {
  const t = useTranslator();
  const isPro = useIsPro();
  const {phraseId, layer} = route.params ?? {};

  const goOn = () => {
    if (layer) {
      useSettings.getState().addLayer(layer);
    }
    if (phraseId) {
      openPhrase(phraseId);
      navigation.popTo('Tabs', {screen: 'Stage'});
    } else {
      navigation.goBack();
    }
  };

  return (
    <ScrollPage title={`${APP_NAME} Pro`} onClose={navigation.goBack}>
      <Benefits />
      {billing.isTestStore && (
        <AppText centred size={14} tone="quiet">
          {t('pro.testStore')}
        </AppText>
      )}
      {isPro ? (
        <Card>
          <StatusLine bold size={18} tone="right">
            {t('store.success')}
          </StatusLine>
          <Button
            testID="pro-done"
            label={t('common.continue')}
            onPress={goOn}
          />
        </Card>
      ) : (
        <Offer />
      )}
    </ScrollPage>
  );
};

export default ProScreen;
