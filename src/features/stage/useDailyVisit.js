import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useOnAnyTouch} from '../../hooks/useOnAnyTouch';
import {useOnForeground} from '../../hooks/useOnForeground';
import {useStage} from '../../store/stageStore';
import {useStreak} from '../../store/streakStore';

/** Counts each phrase that comes into view, and any use of it on a new day. */
export const useDailyVisit = phraseId => {
  const navigation = useNavigation();
  const countPhrase = useCallback(() => {
    if (phraseId && navigation.isFocused()) {
      useStreak.getState().countToday();
    }
  }, [phraseId, navigation]);
  useFocusEffect(countPhrase);
  useOnForeground(countPhrase);

  const countUse = useCallback(() => {
    if (navigation.isFocused()) {
      useStreak.getState().countTodayOnce();
    }
  }, [navigation]);
  useOnAnyTouch(countUse);
  // A keyboard or a screen reader isolates a word without touching it.
  useEffect(
    () => useStage.subscribe(({pick}) => pick && countUse()),
    [countUse],
  );
};
