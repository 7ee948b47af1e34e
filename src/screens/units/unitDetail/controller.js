import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  loadLocalHistory,
  lookUpUnit,
  selectConfiguration,
  selectIsOnline,
  selectQueueRows,
} from '../../../redux';
import { findById } from '../../../domain';
import { useGetUnitChainQuery } from '../../../redux/reviewApi';
import { buildChainSteps } from './chainSteps';

// The device's own transactions of the unit, and the state that it knows. Null while loading.
// Without `isLocalOnly`, it first asks the server for that state.
const useLocalUnit = (unitId, isLocalOnly) => {
  const dispatch = useDispatch();
  const rows = useSelector(selectQueueRows);
  const [localUnit, setLocalUnit] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    Promise.all([
      dispatch(loadLocalHistory({ unitId })),
      dispatch(lookUpUnit({ unitId, isLocalOnly })),
    ])
      .then(
        ([transactions, knownUnit]) => ({ transactions, knownUnit }),
        // An unreadable store must not hide the server's chain.
        () => ({ transactions: [], knownUnit: null }),
      )
      .then((result) => isCurrent && setLocalUnit({ ...result, unitId, isLocalOnly }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, unitId, isLocalOnly, rows]);

  return localUnit?.unitId === unitId && localUnit.isLocalOnly === isLocalOnly ? localUnit : null;
};

// The server's unit, with the status set by the last step if the server lacks that step.
const applyLocalStatus = (unit, steps, txTypes) => {
  const getNextStatus = ({ txTypeId }) => findById(txTypes, txTypeId)?.nextStatus;
  const lastChange = steps.findLast(
    ({ transaction }) =>
      transaction.unitId === unit.id &&
      !transaction.isVoided &&
      transaction.syncState !== 'failed' &&
      getNextStatus(transaction),
  )?.transaction;
  return lastChange?.syncState ? { ...unit, status: getNextStatus(lastChange) } : unit;
};

/** Loads the route's unit: the server's chain and this device's transactions, or offline only those. */
export const useUnitDetailController = () => {
  const { unitId } = useRoute().params;
  const { project, txTypes } = useSelector(selectConfiguration);
  const isOnline = useSelector(selectIsOnline);
  const query = useGetUnitChainQuery({ id: unitId, project: project.id }, { skip: !isOnline });
  const [openStepId, setOpenStepId] = useState(null);

  const isOffline = !isOnline || query.error?.code === 'offline';
  const isNotFound = !isOffline && query.error?.code === 'notFound';
  // A chain is also not found if the unit exists outside the user's locations.
  const localUnit = useLocalUnit(unitId, !isNotFound);
  const chain = isOffline || isNotFound ? undefined : query.currentData;
  const steps = useMemo(
    () => buildChainSteps(chain, localUnit?.transactions ?? []),
    [chain, localUnit],
  );
  const knownUnit = localUnit?.knownUnit?.isKnown ? localUnit.knownUnit : null;

  return {
    unitId,
    query,
    steps,
    unit: chain ? applyLocalStatus(chain.unit, steps, txTypes) : knownUnit,
    hasServerChain: Boolean(chain),
    isLoading: !localUnit || (isOnline && !chain && !query.error),
    isOffline,
    isNotFound,
    openStep: findById(steps, openStepId),
    setOpenStepId,
  };
};
