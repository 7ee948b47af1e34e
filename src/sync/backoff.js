import { MINUTE_MS } from '../domain';

const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 10 * MINUTE_MS;

/**
 * Returns the delay before a retry. Jitter keeps a crew's devices from retrying in step.
 * @param {number} failureCount Consecutive failures, from 1.
 */
export const computeBackoffMs = (failureCount) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
