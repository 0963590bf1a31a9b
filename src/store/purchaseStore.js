import {create} from 'zustand';
import {billing} from '../services/billing';
import {askPatiently} from '../services/billing/askPatiently';
import {refusalOf} from '../services/billing/billingError';
import {asOf, grantsPro} from '../services/billing/entitlement';
import {currentlyPro, useEntitlement} from './entitlementStore';

// News that leaves an order open, and news that says nothing of an earlier one.
const UNDECIDED = ['pending', 'silent'];
const UNREACHED = ['offline', 'error'];

/** Resolves to `success`, to `ifNotPro()`, or to the store's refusal. */
const hearOut = async (request, ifNotPro) => {
  try {
    const answer = await request();
    if (!grantsPro(asOf(answer, new Date()))) {
      return ifNotPro();
    }
    useEntitlement.getState().adopt(answer);
    return 'success';
  } catch (error) {
    return refusalOf(error);
  }
};

/** The one request that may be with the store, whichever screen made it. */
export const usePurchase = create((set, get) => {
  let latestAnswer = null;

  const ask = async (request, ifNotPro, productId = null) => {
    const {news: before, openOrder: earlierOrder} = get();
    if (before === 'purchasing') {
      return;
    }
    const order = productId ?? earlierOrder;
    set({news: 'purchasing', openOrder: order});
    const answer = hearOut(request, ifNotPro);
    latestAnswer = answer;
    const report = news => {
      if (latestAnswer === answer) {
        const leftOpen = UNREACHED.includes(news) ? earlierOrder : null;
        set({news, openOrder: UNDECIDED.includes(news) ? order : leftOpen});
      }
    };
    report(await askPatiently(answer, 'silent'));
    // A user can linger in the store's own sheet, so a late answer still counts.
    report(await answer);
  };

  return {
    // The key of a `store.…` string.
    news: null,
    forgetNews: () => {
      if (get().news !== 'purchasing') {
        set({news: get().openOrder && 'pending'});
      }
    },

    // A product that the store may yet sell. Until it says, no other is bought.
    openOrder: null,
    purchase: productId => {
      if ((get().openOrder ?? productId) === productId) {
        ask(
          () => billing.purchase(productId),
          () => 'pending',
          productId,
        );
      }
    },
    restore: () =>
      ask(
        () => billing.restore(),
        () => (currentlyPro() ? 'alreadyPro' : 'nothing'),
      ),
  };
});

// A change of plan outdates whatever the store last said.
useEntitlement.subscribe(({entitlement}, before) => {
  if (
    entitlement.status !== before.entitlement.status &&
    usePurchase.getState().news !== 'purchasing'
  ) {
    usePurchase.setState({news: null, openOrder: null});
  }
});

export const useIsAskingStore = () =>
  usePurchase(state => state.news === 'purchasing');
