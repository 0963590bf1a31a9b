import fc from 'fast-check';
import {localDate, streakLength, withActivity} from '../../src/rules/streak';
import {holds} from '../support/seeded';

// Counted from 1 March 2026, so that the runs span Berlin's clock change.
const dateOf = day =>
  new Date(Date.UTC(2026, 2, 1 + day)).toISOString().slice(0, 10);
const daysFrom = numbers => numbers.map(dateOf).reduce(withActivity, []);

test('the streak is the run of dates ending today or yesterday, in whatever order they came', () =>
  holds(
    fc.property(
      fc.array(fc.integer({min: 20, max: 35}), {maxLength: 40, size: 'max'}),
      fc.integer({min: 20, max: 37}),
      (active, today) => {
        let expected = 0;
        while (
          active.includes(today - expected - Number(!active.includes(today)))
        ) {
          expected++;
        }
        const days = daysFrom(active);
        expect(streakLength(days, dateOf(today))).toBe(expected);
        expect(days).toHaveLength(new Set(active).size);
        expect(days.reduce((total, day) => total + day.activityCount, 0)).toBe(
          active.length,
        );
      },
    ),
  ));

test('dates are local', () => {
  expect(localDate(new Date('2026-03-28T23:30:00Z'))).toBe('2026-03-29');
});

test('ten years of days count in full', () => {
  const days = Array.from({length: 3653}, (_, day) => ({date: dateOf(day)}));
  expect(streakLength(days, dateOf(3653))).toBe(3653);
  expect(streakLength(days, dateOf(3654))).toBe(0);
});
