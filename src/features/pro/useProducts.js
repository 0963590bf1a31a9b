import {useCallback, useEffect, useState} from 'react';
import {billing} from '../../services/billing';
import {refusalOf} from '../../store/entitlementStore';

/** The store's plans: `products` once they came, or the `refusal`. */
export const useProducts = () => {
  const [answer, setAnswer] = useState({});
  const reload = useCallback(() => {
    setAnswer({});
    billing.getProducts().then(
      products => setAnswer({products}),
      error => setAnswer({refusal: refusalOf(error)}),
    );
  }, []);
  useEffect(reload, [reload]);
  return {...answer, reload};
};
