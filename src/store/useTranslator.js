import {useMemo} from 'react';
import {createTranslator} from '../data/translator';
import {useSettings} from './settingsStore';

export const useTranslator = () => {
  const uiLang = useSettings(state => state.uiLang);
  return useMemo(() => createTranslator(uiLang), [uiLang]);
};
