import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

/** @typedef {{ from: string, to: string }} DateRange Inclusive local dates, as YYYY-MM-DD. */

export const MAX_RANGE_YEARS = 10;
const MAX_DAILY_BUCKET_COUNT = 62;

const getLastDays = (dayCount) => (today) => [subDays(today, dayCount - 1), today];

const PRESET_BOUNDS = {
  today: getLastDays(1),
  last7Days: getLastDays(7),
  last14Days: getLastDays(14),
  last30Days: getLastDays(30),
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  last12Months: (today) => [startOfMonth(subMonths(today, 11)), today],
};

export const RANGE_PRESETS = Object.keys(PRESET_BOUNDS);

/**
 * Formats the calendar date of `date` on the device as YYYY-MM-DD.
 * @param {Date} date
 */
export const formatLocalDate = (date) => lightFormat(date, 'yyyy-MM-dd');

/**
 * Returns the calendar date of an instant in `timeZone`, as YYYY-MM-DD.
 * @param {number | string} time Epoch milliseconds or RFC 3339.
 * @param {string} timeZone An IANA name.
 */
export const getLocalDate = (time, timeZone) => {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = new Date(time).toLocaleDateString('en-US', options).split('/');
  return `${year}-${month}-${day}`;
};

/**
 * Returns the dates of one of `RANGE_PRESETS`.
 * @param {string} preset
 * @param {string} today YYYY-MM-DD.
 * @returns {DateRange}
 */
export const getPresetRange = (preset, today) => {
  const [from, to] = PRESET_BOUNDS[preset](parseISO(today)).map(formatLocalDate);
  return { from, to };
};

/**
 * Returns the error code of a range that the server would refuse, else null.
 * @param {DateRange} range
 * @returns {'rangeReversed' | 'rangeTooLong' | null}
 */
export const validateDateRange = ({ from, to }) => {
  if (from > to) return 'rangeReversed';
  return parseISO(to) >= addYears(parseISO(from), MAX_RANGE_YEARS) ? 'rangeTooLong' : null;
};

/**
 * Totals daily counts into a bucket for each day of `range`, or each month of a long range.
 * @param {{ date: string, transactionCount: number }[]} dayCounts Omits days with no transaction.
 * @param {DateRange} range
 * @returns {{ period: 'day' | 'month', buckets: { key: string, start: Date, count: number }[] }}
 */
export const bucketDayCounts = (dayCounts, { from, to }) => {
  const interval = { start: parseISO(from), end: parseISO(to) };
  const isDaily = differenceInCalendarDays(interval.end, interval.start) < MAX_DAILY_BUCKET_COUNT;
  const getKey = (localDate) => (isDaily ? localDate : localDate.slice(0, 'YYYY-MM'.length));

  const counts = new Map();
  for (const { date, transactionCount } of dayCounts) {
    counts.set(getKey(date), (counts.get(getKey(date)) ?? 0) + transactionCount);
  }
  const starts = isDaily ? eachDayOfInterval(interval) : eachMonthOfInterval(interval);
  return {
    period: isDaily ? 'day' : 'month',
    buckets: starts.map((start) => {
      const key = getKey(formatLocalDate(start));
      return { key, start, count: counts.get(key) ?? 0 };
    }),
  };
};
