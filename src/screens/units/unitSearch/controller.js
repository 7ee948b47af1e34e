import { useNavigation, useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../constants/routes';
import { matchUnitTypes, normalizeUnitId, parseTicket, validateUnitId } from '../../../domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { selectConfiguration, selectIsOnline, selectQueueRows } from '../../../redux';
import { listPageItems, useSearchUnitsInfiniteQuery } from '../../../redux/reviewApi';

const DEBOUNCE_MS = 250;
const MAX_LOCAL_UNIT_COUNT = 50;

const readUnitId = (text) => parseTicket(text)?.unitId ?? normalizeUnitId(text);

// `rows` are newest first, so the first row of a unit is its latest.
const listLocalUnits = (rows, projectId, prefix) => {
  const units = new Map();
  for (const row of rows) {
    if (units.size === MAX_LOCAL_UNIT_COUNT) break;
    if (row.projectId === projectId && row.unitId?.startsWith(prefix) && !units.has(row.unitId)) {
      units.set(row.unitId, {
        id: row.unitId,
        lastTxTypeId: row.txTypeId,
        lastLocationId: row.locationId,
        lastTxAt: row.capturedAt,
        syncState: row.syncState,
      });
    }
  }
  return [...units.values()];
};

// The server's results, preceded by the units that only this device has.
const mergeUnits = (serverUnits, localUnits) => {
  const serverIds = new Set(serverUnits.map(({ id }) => id));
  const isUnsentOnly = ({ id, syncState }) => syncState !== 'sent' && !serverIds.has(id);
  return [...localUnits.filter(isUnsentOnly), ...serverUnits];
};

/** Finds units by ID prefix, on the server and on this device. */
export const useUnitSearchController = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [text, setText] = useState(params?.query ?? '');
  const [isScanning, setIsScanning] = useState(params?.isScanning ?? false);
  const { project, unitTypes } = useSelector(selectConfiguration);
  const projectId = project.id;
  const isOnline = useSelector(selectIsOnline);
  const rows = useSelector(selectQueueRows);

  const prefix = useDebouncedValue(readUnitId(text), DEBOUNCE_MS);
  const isSearchable = isOnline && validateUnitId(prefix) === null;
  const query = useSearchUnitsInfiniteQuery(
    isSearchable ? { project: projectId, query: prefix } : skipToken,
  );
  const { currentData } = query;

  const units = useMemo(() => {
    const localUnits = listLocalUnits(rows, projectId, prefix);
    return currentData ? mergeUnits(listPageItems(currentData), localUnits) : localUnits;
  }, [rows, projectId, prefix, currentData]);

  const openUnit = (unitId) => {
    if (!validateUnitId(unitId)) navigation.navigate(ROUTES.UNIT_DETAIL, { unitId });
  };

  return {
    text,
    setText,
    prefix,
    query,
    units,
    isLoading: isSearchable && !currentData && query.isFetching,
    isLocalOnly: !isOnline || (!currentData && Boolean(query.error)),
    isScanning,
    setIsScanning,
    openUnit,
    // A keyboard-wedge scanner ends its code with Enter. After a mere prefix, the results stay.
    submitText: () => {
      const unitId = readUnitId(text);
      if (matchUnitTypes(unitTypes, unitId).length > 0) openUnit(unitId);
    },
    acceptScan: (code) => {
      const unitId = readUnitId(code);
      setIsScanning(false);
      setText(unitId);
      openUnit(unitId);
    },
  };
};
