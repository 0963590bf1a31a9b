import {array, isoDate, number, object, pipe, string} from 'valibot';
import {createStoredStore} from './createStoredStore';
import {localDate, streakLength, withActivity} from '../rules/streak';

const onePerDateInOrder = days =>
  [...new Map(days.map(day => [day.date, day])).values()].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

export const useStreak = createStoredStore(
  {
    name: 'streak',
    fields: {
      days: array(
        object({date: pipe(string(), isoDate()), activityCount: number()}),
      ),
    },
    revive: ({days}) => ({days: onePerDateInOrder(days)}),
  },
  set => ({
    days: [],
    countToday: () =>
      set(({days}) => ({days: withActivity(days, localDate(new Date()))})),
    clear: () => set({days: []}),
  }),
);

export const useStreakLength = () =>
  useStreak(({days}) => streakLength(days, localDate(new Date())));
