import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from '../../../translations';

/**
 * Returns the function that words a date range, with years unless it lies in the year of `today`.
 * @param {string} today YYYY-MM-DD.
 * @returns {(range: import('../../../domain').DateRange) => string}
 */
export const useRangeText = (today) => {
  const { formatDate, formatFullDate } = useTranslation();
  return ({ from, to }) => {
    const dates = [...new Set([from, to])].map((date) => parseISO(date));
    const isThisYear = dates.every((date) => date.getFullYear() === parseISO(today).getFullYear());
    return dates.map(isThisYear ? formatDate : formatFullDate).join(' – ');
  };
};
