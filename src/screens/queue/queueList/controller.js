import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../constants/routes';
import { normalizeUnitId } from '../../../domain';
import { selectQueueCounts, selectQueueRows } from '../../../redux';
import { buildListItems } from './listItems';

/** Filters the queue by sync state and unit ID, and opens items and the unit search. */
export const useQueueController = () => {
  const navigation = useNavigation();
  const [filter, setFilter] = useState();
  const [query, setQuery] = useState('');
  const counts = useSelector(selectQueueCounts);
  const rows = useSelector((state) => selectQueueRows(state, filter));
  const unitIdQuery = normalizeUnitId(useDeferredValue(query));

  const items = useMemo(
    () =>
      buildListItems(unitIdQuery ? rows.filter((row) => row.unitId?.includes(unitIdQuery)) : rows),
    [rows, unitIdQuery],
  );
  const openItem = useCallback(
    (transactionId) => navigation.navigate(ROUTES.QUEUE_ITEM, { transactionId }),
    [navigation],
  );

  return {
    counts,
    items,
    isQueueEmpty: counts.unsent + counts.sent === 0,
    filter,
    toggleFilter: (syncState) => setFilter(syncState === filter ? undefined : syncState),
    clearFilter: () => setFilter(undefined),
    query,
    setQuery,
    unitIdQuery,
    openItem,
    openCapture: () => navigation.navigate(ROUTES.CAPTURE),
    searchUnits: () => {
      navigation.navigate(ROUTES.UNIT_SEARCH, { query });
      setQuery('');
    },
    scanUnit: () => navigation.navigate(ROUTES.UNIT_SEARCH, { isScanning: true }),
  };
};
