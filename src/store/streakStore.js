import {useMemo} from 'react';
import {array, fallback, isoDate, number, object, pipe, string} from 'valibot';
import {useShallow} from 'zustand/shallow';
import {oneForEachDate, streakLength, withActivity} from '../rules/streak';
import {currentDate} from '../services/currentDate';
import {createStoredStore} from './createStoredStore';

// A step rewrites only the recent days. The rest lie under a key of their own.
const RECENT_DAYS = 31;

const DAYS = {
  fields: {
    days: array(
      object({
        date: pipe(string(), isoDate()),
        activityCount: fallback(number(), 1),
      }),
    ),
  },
  revive: ({days}) => ({days: oneForEachDate(days)}),
};

export const useEarlierDays = createStoredStore(
  {name: 'streak:earlier', ...DAYS},
  set => ({
    days: [],
    take: moved =>
      set(({days}) => ({days: oneForEachDate([...days, ...moved])})),
  }),
);

export const useStreak = createStoredStore(
  {name: 'streak', ...DAYS},
  (set, get) => ({
    days: [],
    countToday: () => {
      const date = currentDate();
      set(({days}) => ({days: withActivity(days, date)}));
    },
    /** Writes only when the date is new, so it may run on every touch. */
    countTodayOnce: () => {
      const today = currentDate();
      if (!get().days.some(day => day.date === today)) {
        get().countToday();
      }
    },
    release: moved => {
      const dates = new Set(moved.map(day => day.date));
      set(({days}) => ({days: days.filter(day => !dates.has(day.date))}));
    },
  }),
);

/** Run at launch. It finds work about once a month. */
export const archiveOldDays = () => {
  const {days, release} = useStreak.getState();
  if (days.length > 2 * RECENT_DAYS) {
    const old = days.slice(0, -RECENT_DAYS);
    useEarlierDays.getState().take(old);
    release(old);
  }
};

export const useStreakLength = () => {
  const earlier = useEarlierDays(state => state.days);
  // Dates alone, so that a step on a day already counted recounts nothing.
  const recent = useStreak(useShallow(({days}) => days.map(day => day.date)));
  const today = useStreak(currentDate);
  return useMemo(() => {
    const days = [...earlier, ...recent.map(date => ({date}))];
    return streakLength(oneForEachDate(days), today);
  }, [earlier, recent, today]);
};
