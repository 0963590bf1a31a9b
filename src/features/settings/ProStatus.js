import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import RestoreButton from '../../components/RestoreButton';
import StatusLine from '../../components/StatusLine';
import {useStoreNews} from '../../hooks/useStoreNews';
import {useTranslator} from '../../hooks/useTranslator';
import {useEntitlement, useIsPro} from '../../store/entitlementStore';

const LONG_DATE = {year: 'numeric', month: 'long', day: 'numeric'};

const ProStatus = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const {status, expiresAt} = useEntitlement(state => state.entitlement);
  const news = useStoreNews();
  return (
    <Card>
      <Heading>Pro</Heading>
      <AppText testID="pro-status">{t(`status.${status}`)}</AppText>
      {status === 'pro_subscription' && expiresAt && (
        <AppText size={14} tone="quiet">
          {t('status.renews', {
            date: new Date(expiresAt).toLocaleDateString(t.lang, LONG_DATE),
          })}
        </AppText>
      )}
      {!isPro && (
        <Button
          testID="settings-pro"
          label={t('pro.open')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
      {/* It appears where the button was, which is sure to be on screen. */}
      {news && (
        <StatusLine testID="store-answer" size={14}>
          {news}
        </StatusLine>
      )}
      <RestoreButton testID="settings-restore" fill="tile" />
    </Card>
  );
};

export default ProStatus;
