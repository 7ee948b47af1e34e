import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import { MINUTE_MS } from '../domain';

/** Returns the current time in epoch milliseconds, and renders again every minute. */
export const useNow = () => {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
};
