import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import StatusLine from '../../components/StatusLine';
import {useSingleTask} from '../../hooks/useSingleTask';
import {useEntitlement, useIsPro} from '../../store/entitlementStore';
import {useTranslator} from '../../hooks/useTranslator';

const ProStatus = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const status = useEntitlement(state => state.entitlement.status);
  const {isBusy, outcome, run} = useSingleTask();
  const news = isBusy ? 'purchasing' : outcome;
  return (
    <Card>
      <Heading>Pro</Heading>
      <AppText testID="pro-status">{t(`status.${status}`)}</AppText>
      {!isPro && (
        <Button
          testID="settings-pro"
          label={t('pro.open')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
      <Button
        testID="settings-restore"
        fill="tile"
        label={t('pro.restore')}
        disabled={isBusy}
        onPress={() => run(useEntitlement.getState().restore)}
      />
      {news && <StatusLine size={14}>{t(`store.${news}`)}</StatusLine>}
    </Card>
  );
};

export default ProStatus;
