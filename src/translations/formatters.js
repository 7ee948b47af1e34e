import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const NO_BREAK_SPACE = '\u00A0';
const UNIT_SYMBOLS = { t: 't', kg: 'kg', m3: 'm³' };

// Intl separates French digit groups with U+202F, which the bundled font has no glyph for.
const replaceNarrowSpaces = (text) => text.replace(/\u202F/g, NO_BREAK_SPACE);

/**
 * Returns the printed symbol of a quantity unit.
 * @param {'t' | 'kg' | 'm3'} quantityUnit
 */
export const getUnitSymbol = (quantityUnit) => UNIT_SYMBOLS[quantityUnit];

/**
 * Creates the number formatters of a locale.
 * @param {string} locale A BCP 47 language tag.
 * @param {(key: string, values?: object) => string} t
 */
export const createNumberFormatters = (locale, t) => {
  // Constructing an Intl formatter is slow on Hermes, and lists format a number in every row.
  const formats = new Map();
  const formatNumber = (value, options = { maximumFractionDigits: 3 }) => {
    const key = JSON.stringify(options);
    if (!formats.has(key)) formats.set(key, new Intl.NumberFormat(locale, options));
    return replaceNarrowSpaces(formats.get(key).format(Number(value)));
  };
  const formatMeasure = (value, symbol, minimumFractionDigits, maximumFractionDigits) =>
    [formatNumber(value, { minimumFractionDigits, maximumFractionDigits }), symbol].join(
      NO_BREAK_SPACE,
    );

  return {
    formatNumber,
    formatQuantity: (value, quantityUnit) =>
      formatMeasure(value, getUnitSymbol(quantityUnit), quantityUnit === 'kg' ? 0 : 2, 3),
    formatPercent: (percent) =>
      formatNumber(percent / 100, { style: 'percent', maximumFractionDigits: 1 }),
    formatDistance: (meters) => {
      if (Math.round(meters) < 1000) return formatMeasure(meters, 'm', 0, 0);
      const fractionDigits = meters < 9950 ? 1 : 0;
      return formatMeasure(meters / 1000, 'km', fractionDigits, fractionDigits);
    },
    formatDuration: (milliseconds) => {
      const formatIn = (key, unitMs) =>
        t(key, { value: formatNumber(Math.floor(milliseconds / unitMs)) });
      if (milliseconds < 2 * millisecondsInHour) {
        return formatIn('durations.minutes', millisecondsInMinute);
      }
      if (milliseconds < 4 * millisecondsInDay) {
        return formatIn('durations.hours', millisecondsInHour);
      }
      return formatIn('durations.days', millisecondsInDay);
    },
  };
};

/**
 * Creates the date formatters of a locale. Each takes a Date, an RFC 3339 string or epoch
 * milliseconds, and formats it in the device's time zone.
 * @param {string} locale A BCP 47 language tag.
 * @param {(key: string) => string} t
 */
export const createDateFormatters = (locale, t) => {
  const createFormatter = (options) => {
    const format = new Intl.DateTimeFormat(locale, options);
    return (date) => replaceNarrowSpaces(format.format(new Date(date)));
  };
  const createNoBreakFormatter = (options) => {
    const format = createFormatter(options);
    return (date) => format(date).replace(/ /g, NO_BREAK_SPACE);
  };
  const formatTime = createNoBreakFormatter({ hour: 'numeric', minute: '2-digit' });
  const formatDate = createNoBreakFormatter({ day: 'numeric', month: 'short' });
  const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekday = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    formatTime,
    formatDate,
    formatFullDate,
    formatMonth: createFormatter({ month: 'short', year: 'numeric' }),
    formatDateTime: (date) => `${formatDate(date)}, ${formatTime(date)}`,
    formatFullDateTime: (date) => `${formatFullDate(date)}, ${formatTime(date)}`,
    formatDay: (date, now) => {
      const dayCount = differenceInCalendarDays(now, date);
      if (dayCount === 0) return t('common.today');
      if (dayCount === 1) return t('common.yesterday');
      if (new Date(date).getFullYear() !== new Date(now).getFullYear()) return formatFullDate(date);
      const text = formatWeekday(date);
      return text[0].toUpperCase() + text.slice(1);
    },
  };
};
