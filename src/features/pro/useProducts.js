import {useCallback, useEffect, useState} from 'react';
import {billing} from '../../services/billing';
import {askPatiently} from '../../services/billing/askPatiently';
import {refusalOf} from '../../services/billing/billingError';

/** The store's plans: `products` once they came, or the `refusal`. */
export const useProducts = () => {
  const [answer, setAnswer] = useState({});
  const reload = useCallback(() => {
    setAnswer({});
    const asking = billing.getProducts().then(
      products => ({products}),
      error => ({refusal: refusalOf(error)}),
    );
    askPatiently(asking, {refusal: 'silent'}).then(setAnswer);
  }, []);
  useEffect(reload, [reload]);
  return {...answer, reload};
};
