import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectProject } from '../../redux';
import { listPageItems, useListUnitsInTransitInfiniteQuery } from '../../redux/reviewApi';

/** Loads the units on their way to a destination, longest first. */
export const useUnitsInTransit = () => {
  const project = useSelector(selectProject);
  const query = useListUnitsInTransitInfiniteQuery({ project: project.id });
  const units = useMemo(() => listPageItems(query.currentData), [query.currentData]);
  return { query, units };
};
