import {useFonts} from 'expo-font';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {useCallback, useEffect, useState} from 'react';
import {useOnForeground} from '../../hooks/useOnForeground';
import {FONTS} from '../../config/look';
import {useEntitlement} from '../../store/entitlementStore';
import {loadUserData} from '../../store/userData';

const FONT_FILES = {
  [FONTS.regular]: require('../../../assets/fonts/Nunito-SemiBold.ttf'),
  [FONTS.bold]: require('../../../assets/fonts/Nunito-Bold.ttf'),
  [FONTS.japanese]: require('../../../assets/fonts/NotoSansJP-Medium.ttf'),
};

preventAutoHideAsync();

/** `status` is `loading`, `ready`, or why not: `unreadable` or `newer`. */
export const useLaunch = () => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [dataStatus, setDataStatus] = useState('loading');
  const load = useCallback(() => {
    loadUserData().then(setDataStatus);
  }, []);
  useEffect(load, [load]);
  useOnForeground(useEntitlement.getState().recheck);

  const status = fontsLoaded || fontError ? dataStatus : 'loading';
  useEffect(() => {
    if (status !== 'loading') {
      hide();
    }
  }, [status]);
  return {status, retry: load};
};
