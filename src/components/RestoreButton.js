import {useTranslator} from '../hooks/useTranslator';
import {useIsAskingStore, usePurchase} from '../store/purchaseStore';
import Button from './Button';

const RestoreButton = props => {
  const t = useTranslator();
  return (
    <Button
      label={t('pro.restore')}
      disabled={useIsAskingStore()}
      onPress={usePurchase.getState().restore}
      {...props}
    />
  );
};

export default RestoreButton;
