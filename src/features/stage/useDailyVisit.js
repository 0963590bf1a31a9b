import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useOnForeground} from '../../hooks/useOnForeground';
import {useStreak} from '../../store/streakStore';

/** Counts today whenever a phrase comes before the user's eyes. */
export const useDailyVisit = phraseId => {
  const navigation = useNavigation();
  const countToday = useStreak(state => state.countToday);
  const countIfOnShow = useCallback(() => {
    if (phraseId && navigation.isFocused()) {
      countToday();
    }
  }, [phraseId, navigation, countToday]);
  useFocusEffect(countIfOnShow);
  useOnForeground(countIfOnShow);
};
