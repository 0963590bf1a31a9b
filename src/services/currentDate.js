import {getCalendars} from 'expo-localization';
import {localDate} from '../rules/streak';

const DIGITS = {year: 'numeric', month: '2-digit', day: '2-digit'};

const formats = {};

/**
 * Today as `YYYY-MM-DD`. Hermes keeps the time zone that it started in, so
 * after a flight only the system knows the right one.
 */
export const currentDate = () => {
  const [{timeZone}] = getCalendars();
  try {
    formats[timeZone] ??= new Intl.DateTimeFormat('en-US', {
      ...DIGITS,
      timeZone,
    });
  } catch {
    // A phone can report a zone that has no standard name, such as GMT+01:00.
    return localDate(new Date());
  }
  const [month, day, year] = formats[timeZone].format(new Date()).match(/\d+/g);
  return `${year}-${month}-${day}`;
};
