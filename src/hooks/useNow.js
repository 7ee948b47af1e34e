import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import { MINUTE_MS } from '../domain';

/**
 * Returns the current time in epoch milliseconds, and renders again every `intervalMs`.
 * @param {number} [intervalMs]
 */
export const useNow = (intervalMs = MINUTE_MS) => {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
};
