import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Formats a time as RFC 3339 with milliseconds and the device's UTC offset.
 * @param {number} epochMs
 */
export const formatTimestamp = (epochMs) => format(epochMs, "yyyy-MM-dd'T'HH:mm:ss.SSSXXX");
