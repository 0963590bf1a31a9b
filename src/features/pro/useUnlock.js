import {TabActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIsPro} from '../../store/entitlementStore';
import {useSettings} from '../../store/settingsStore';
import {openPhrase} from '../../store/stageStore';

/**
 * Opens what was locked as soon as there is Pro, beneath the Pro screen. It is
 * then there however the user leaves.
 */
export const useUnlock = ({phraseId, layer} = {}) => {
  const navigation = useNavigation();
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro && layer) {
      useSettings.getState().addLayer(layer);
    }
    if (isPro && phraseId) {
      openPhrase(phraseId);
      // The tabs have no state until the user first leaves the Stage.
      const tabs = navigation.getState().routes[0].state;
      if (tabs) {
        navigation.dispatch({...TabActions.jumpTo('Stage'), target: tabs.key});
      }
    }
  }, [isPro, phraseId, layer, navigation]);
};
