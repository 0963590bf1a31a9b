import {localDate} from '../rules/streak';

/** Today as `YYYY-MM-DD`. A browser follows a change of time zone by itself. */
export const currentDate = () => localDate(new Date());
