import dayjs from 'dayjs';

// Days are `{date, activityCount}`, oldest first, one for each local date.

export const localDate = moment => dayjs(moment).format('YYYY-MM-DD');

const daysBefore = (date, count) =>
  localDate(dayjs(date).subtract(count, 'day'));

export const oneForEachDate = days =>
  [...new Map(days.map(day => [day.date, day])).values()].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

export const withActivity = (days, date) => {
  const before = days.filter(day => day.date < date);
  const rest = days.slice(before.length);
  const known = rest[0]?.date === date ? rest.shift().activityCount : 0;
  return [...before, {date, activityCount: known + 1}, ...rest];
};

/** The run of consecutive dates that ends today, or yesterday. */
export const streakLength = (days, today) => {
  const past = days.filter(day => day.date <= today);
  const last = past[past.length - 1]?.date;
  if (last !== today && last !== daysBefore(today, 1)) {
    return 0;
  }
  // The last n days are a run just when the first is n - 1 dates back, so a
  // binary search finds even a ten-year run in a dozen date sums.
  let run = 1;
  let tooLong = past.length + 1;
  while (tooLong - run > 1) {
    const guess = Math.floor((run + tooLong) / 2);
    if (past[past.length - guess].date === daysBefore(last, guess - 1)) {
      run = guess;
    } else {
      tooLong = guess;
    }
  }
  return run;
};
