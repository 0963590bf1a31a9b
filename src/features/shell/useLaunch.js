import {loadAsync} from 'expo-font';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {FONTS} from '../../config/look';
import {useOnForeground} from '../../hooks/useOnForeground';
import {useEntitlement} from '../../store/entitlementStore';
import {preparePhrase, useStage} from '../../store/stageStore';
import {loadUserData} from '../../store/userData';
import {preloadTheRest} from './lazyScreen';

const FONT_FILES = {
  [FONTS.regular]: require('../../../assets/fonts/Nunito-SemiBold.ttf'),
  [FONTS.bold]: require('../../../assets/fonts/Nunito-Bold.ttf'),
  [FONTS.japanese]: require('../../../assets/fonts/NotoSansJP-Medium.ttf'),
};

const readDataAndTheme = async () => {
  const status = await loadUserData();
  await preparePhrase(useStage.getState().phraseId);
  return status;
};

// Without its fonts the app is still better than no app.
const launch = async () => {
  const [status] = await Promise.all([
    readDataAndTheme(),
    loadAsync(FONT_FILES).catch(() => {}),
  ]);
  return status;
};

preventAutoHideAsync();

/** `status` is `loading`, `ready`, or why not: `unreadable` or `newer`. */
export const useLaunch = () => {
  // Begun in the first render, so that the waiting overlaps it.
  const [attempt, setAttempt] = useState(launch);
  const [status, setStatus] = useState('loading');
  useEffect(() => {
    attempt.then(setStatus);
  }, [attempt]);
  useOnForeground(useEntitlement.getState().recheck);

  useEffect(() => {
    if (status !== 'loading') {
      hide();
      return preloadTheRest();
    }
  }, [status]);
  return {status, retry: () => setAttempt(launch())};
};
