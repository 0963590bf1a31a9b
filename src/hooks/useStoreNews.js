import {usePurchase} from '../store/purchaseStore';
import {useClearOnLeave} from './useClearOnLeave';
import {useTranslator} from './useTranslator';

/** What the store last said of a purchase or a restore, in words, or null. */
export const useStoreNews = () => {
  const t = useTranslator();
  const news = usePurchase(state => state.news);
  useClearOnLeave(usePurchase.getState().forgetNews);
  return news && t(`store.${news}`);
};
