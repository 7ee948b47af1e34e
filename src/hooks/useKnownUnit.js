import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { lookUpUnit, selectSync } from '../redux';

// A typed ID can match its pattern before its last character.
const SERVER_LOOKUP_DELAY_MS = 300;

/**
 * Looks a unit up on the phone at once, then on the server, and again after each sync.
 * @param {string} projectId
 * @param {string | null} unitId A valid, normalized ID.
 * @returns {{ knownUnit: object | null, isSettled: boolean, refreshUnit: () => Promise<object> }}
 *   `isSettled` is false until the server has answered or timed out.
 */
export const useKnownUnit = (projectId, unitId) => {
  const dispatch = useDispatch();
  const lastSyncAt = useSelector((state) => selectSync(state).lastSyncAt);
  const [lookup, setLookup] = useState(null);
  if (lookup && lookup.knownUnit.id !== unitId) setLookup(null);

  useEffect(() => {
    if (!unitId) return undefined;
    let isCurrent = true;
    const runLookup = async (isLocalOnly) => {
      // Save looks the unit up again and reports a storage error.
      const knownUnit = await dispatch(lookUpUnit({ projectId, unitId, isLocalOnly })).catch(
        () => null,
      );
      if (!isCurrent || !knownUnit) return;
      setLookup((previous) => ({ knownUnit, isSettled: !isLocalOnly || !!previous?.isSettled }));
    };
    runLookup(true);
    const timer = setTimeout(() => runLookup(false), SERVER_LOOKUP_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, projectId, unitId, lastSyncAt]);

  const refreshUnit = async () => {
    const knownUnit = await dispatch(lookUpUnit({ projectId, unitId }));
    setLookup({ knownUnit, isSettled: true });
    return knownUnit;
  };

  return { knownUnit: lookup?.knownUnit ?? null, isSettled: !!lookup?.isSettled, refreshUnit };
};
