import { useEffect, useState } from 'react';

/**
 * Returns `value` once it has not changed for `delayMs`, and until then the previous one.
 * @template Value
 * @param {Value} value
 * @param {number} delayMs
 * @returns {Value}
 */
export const useDebouncedValue = (value, delayMs) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
};
