import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { lookUpUnit, selectSync } from '../redux';

/**
 * Holds what is known about the units of a batch. They are read from the phone on mount and after
 * each sync; only `addUnit` asks the server. A unit is absent until its lookup has ended.
 * @param {string[]} unitIds
 * @returns {{ knownUnits: Map<string, object | null>, addUnit: (unitId: string) => void,
 *   refreshUnits: () => Promise<void> }}
 */
export const useKnownUnits = (unitIds) => {
  const dispatch = useDispatch();
  const lastSyncAt = useSelector((state) => selectSync(state).lastSyncAt);
  const [knownUnits, setKnownUnits] = useState(() => new Map());
  const serverLookups = useRef(Promise.resolve());

  const lookUpUnits = useCallback(
    async (ids, isLocalOnly) => {
      // Save looks the units up again and reports a storage error.
      const units = await Promise.all(
        ids.map((unitId) => dispatch(lookUpUnit({ unitId, isLocalOnly })).catch(() => null)),
      );
      setKnownUnits(
        (current) => new Map([...current, ...ids.map((id, index) => [id, units[index]])]),
      );
    },
    [dispatch],
  );

  const refreshUnits = () => serverLookups.current.then(() => lookUpUnits(unitIds, true));

  const handleSync = useEffectEvent(refreshUnits);
  useEffect(() => {
    handleSync();
  }, [lastSyncAt]);

  const addUnit = (unitId) => {
    serverLookups.current = Promise.all([serverLookups.current, lookUpUnits([unitId], false)]);
  };

  return { knownUnits, addUnit, refreshUnits };
};
