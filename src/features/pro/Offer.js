import Button from '../../components/Button';
import StatusLine from '../../components/StatusLine';
import {useSingleTask} from '../../hooks/useSingleTask';
import {useEntitlement} from '../../store/entitlementStore';
import {useTranslator} from '../../hooks/useTranslator';
import Plan from './Plan';
import {useProducts} from './useProducts';

/** The plans and Restore, with what the store last said. */
const Offer = () => {
  const t = useTranslator();
  const {products, refusal, reload} = useProducts();
  const {isBusy, outcome, run} = useSingleTask();
  const {purchase, restore} = useEntitlement.getState();

  if (!products) {
    return (
      <>
        <StatusLine bold>{t(`store.${refusal ?? 'loading'}`)}</StatusLine>
        {refusal && refusal !== 'unavailable' && (
          <Button
            testID="reload-plans"
            label={t('common.retry')}
            onPress={reload}
          />
        )}
      </>
    );
  }
  const news = isBusy ? 'purchasing' : outcome;
  return (
    <>
      {news && <StatusLine bold>{t(`store.${news}`)}</StatusLine>}
      {products.map(product => (
        <Plan
          key={product.id}
          product={product}
          disabled={isBusy}
          onBuy={() => run(() => purchase(product.id))}
        />
      ))}
      <Button
        testID="restore"
        fill="card"
        label={t('pro.restore')}
        disabled={isBusy}
        onPress={() => run(restore)}
      />
    </>
  );
};

export default Offer;
