import { useState } from 'react';

/**
 * Tracks the progress and the error of an action that the user starts.
 * @param {(...parameters: unknown[]) => Promise<unknown>} action
 * @param {(error: Error & { code?: string }) => void} [onError]
 * @returns {{ run: (...parameters: unknown[]) => Promise<void>, isRunning: boolean,
 *   error: (Error & { code?: string }) | null }} `run` never rejects.
 */
export const useAsyncAction = (action, onError) => {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  const run = async (...parameters) => {
    setIsRunning(true);
    setError(null);
    try {
      await action(...parameters);
    } catch (thrown) {
      setError(thrown);
      onError?.(thrown);
    } finally {
      setIsRunning(false);
    }
  };
  return { run, isRunning, error };
};
