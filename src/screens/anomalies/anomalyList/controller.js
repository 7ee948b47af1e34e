import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRefetchOnReturn } from '../../../hooks/useRefresh';
import { selectProject, serverApi } from '../../../redux';
import { listPageItems, useListAnomaliesInfiniteQuery } from '../../../redux/reviewApi';

const DEFAULT_FILTERS = { status: 'open' };

const insertDayHeadings = (anomalies) => {
  const items = [];
  let currentDayStart = null;
  for (const anomaly of anomalies) {
    const dayStart = startOfDay(Date.parse(anomaly.occurredAt)).getTime();
    if (dayStart !== currentDayStart) items.push({ id: String(dayStart), dayStart });
    currentDayStart = dayStart;
    items.push({ id: anomaly.id, anomaly });
  }
  return items;
};

/** Loads the anomalies that match the filters, under their day. An undefined filter matches all. */
export const useAnomalyListController = () => {
  const dispatch = useDispatch();
  const projectId = useSelector(selectProject).id;
  const [filtersByProject, setFiltersByProject] = useState({});
  const filters = filtersByProject[projectId] ?? DEFAULT_FILTERS;
  const setFilters = (nextFilters) => setFiltersByProject({ [projectId]: nextFilters });

  const query = useListAnomaliesInfiniteQuery({ project: projectId, grouped: true, ...filters });
  // The tag also refetches the count on the tab.
  useRefetchOnReturn(() => dispatch(serverApi.util.invalidateTags(['Anomalies'])));
  const items = useMemo(
    () => insertDayHeadings(listPageItems(query.currentData)),
    [query.currentData],
  );

  return {
    query,
    items,
    filters,
    hasDefaultFilters: filters.status === 'open' && !filters.location && !filters.severity,
    hasFilters: Object.values(filters).some(Boolean),
    setFilter: (name, value) => setFilters({ ...filters, [name]: value }),
    clearFilters: () => setFilters({}),
  };
};
