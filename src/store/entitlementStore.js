import {
  fallback,
  literal,
  nullable,
  object,
  picklist,
  string,
  variant,
} from 'valibot';
import {layerLimit} from '../rules/layers';
import {billing} from '../services/billing';
import {
  afterAnswer,
  asOf,
  FREE_ENTITLEMENT,
  grantsPro,
} from '../services/billing/entitlement';
import {createStoredStore} from './createStoredStore';
import {useNotices} from './noticeStore';
import {timestamp} from './schemas';

const orNull = schema => fallback(nullable(schema), null);

const entitlementOf = (status, expiresAt) =>
  object({
    status,
    productId: orNull(string()),
    expiresAt,
    lastVerifiedAt: orNull(timestamp),
  });

export const useEntitlement = createStoredStore(
  {
    name: 'entitlement',
    fields: {
      // Only the status and a subscription's end decide anything, so damage
      // elsewhere costs no purchase.
      entitlement: variant('status', [
        entitlementOf(literal('pro_subscription'), nullable(timestamp)),
        entitlementOf(
          picklist(['free', 'pro_lifetime', 'expired']),
          orNull(timestamp),
        ),
      ]),
    },
  },
  (set, get) => {
    const update = revise => {
      const now = new Date();
      set(({entitlement}) => ({entitlement: asOf(revise(entitlement), now)}));
    };
    return {
      entitlement: FREE_ENTITLEMENT,
      adopt: answer => update(kept => afterAnswer(kept, answer)),
      recheck: async () => {
        update(kept => kept);
        const asked = get().entitlement;
        // A store with nothing to say leaves the kept entitlement in force.
        const receipt = await billing.getCachedEntitlement().catch(() => null);
        // A slow answer must not undo a purchase made in the meantime.
        if (receipt && (grantsPro(receipt) || get().entitlement === asked)) {
          get().adopt(receipt);
        }
      },
    };
  },
);

useEntitlement.subscribe(({entitlement}, before) => {
  const {show, dismiss} = useNotices.getState();
  if (grantsPro(entitlement)) {
    dismiss('proEnded');
  } else if (before.entitlement.status === 'pro_subscription') {
    show('proEnded');
  }
});

export const useIsPro = () =>
  useEntitlement(state => grantsPro(state.entitlement));

export const currentlyPro = () =>
  grantsPro(useEntitlement.getState().entitlement);

export const currentLayerLimit = () => layerLimit(currentlyPro());
