import {nullable, object, picklist, string} from 'valibot';
import {billing} from '../services/billing';
import {
  afterExpiry,
  FREE_ENTITLEMENT,
  grantsPro,
  STATUSES,
} from '../services/billing/entitlement';
import {createStoredStore} from './createStoredStore';
import {layerLimit} from '../rules/layers';
import {timestamp} from './schemas';

const REFUSALS = ['offline', 'cancelled', 'unavailable'];

export const refusalOf = error =>
  REFUSALS.includes(error.code) ? error.code : 'error';

export const useEntitlement = createStoredStore(
  {
    name: 'entitlement',
    fields: {
      entitlement: object({
        status: picklist(STATUSES),
        productId: nullable(string()),
        expiresAt: nullable(timestamp),
        lastVerifiedAt: nullable(timestamp),
      }),
    },
  },
  (set, get) => {
    const adopt = answer => {
      const entitlement = afterExpiry(answer, new Date());
      if (entitlement !== get().entitlement) {
        set({entitlement});
      }
    };

    /** Resolves to `success`, `nothing` or the store's refusal. */
    const askStore = async request => {
      try {
        const answer = afterExpiry(await request(), new Date());
        if (!grantsPro(answer)) {
          return 'nothing';
        }
        adopt(answer);
        return 'success';
      } catch (error) {
        return refusalOf(error);
      }
    };

    return {
      entitlement: FREE_ENTITLEMENT,
      purchase: productId => askStore(() => billing.purchase(productId)),
      restore: () => askStore(() => billing.restore()),
      recheck: async () => {
        // A store with nothing to say leaves the kept entitlement in force.
        const receipt = await billing.getCachedEntitlement().catch(() => null);
        adopt(receipt ?? get().entitlement);
      },
    };
  },
);

export const useIsPro = () =>
  useEntitlement(state => grantsPro(state.entitlement));

export const currentlyPro = () =>
  grantsPro(useEntitlement.getState().entitlement);

export const currentLayerLimit = () => layerLimit(currentlyPro());
