import { serverApi } from './serverApi';

const defineQuery = (operation, tag) => ({
  query: (parameters) => ({ operation, parameters }),
  providesTags: [tag],
});

const definePagedQuery = (operation, tag) => ({
  query: ({ queryArg, pageParam }) => ({
    operation,
    parameters: { ...queryArg, cursor: pageParam || undefined },
  }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor || undefined,
  },
  providesTags: [tag],
});

// A review shows in chains, and a correction changes anomalies and totals.
const defineMutation = (operation) => ({
  query: (parameters) => ({ operation, parameters }),
  invalidatesTags: ['Units', 'Anomalies', 'Dashboard'],
});

export const {
  useSearchUnitsInfiniteQuery,
  useListUnitsInTransitInfiniteQuery,
  useGetUnitChainQuery,
  useGetUnitOriginsQuery,
  usePostCorrectionMutation,
  useListAnomaliesInfiniteQuery,
  useCountAnomaliesQuery,
  useGetAnomalyQuery,
  useUpdateAnomalyMutation,
  useUpdateAnomalyGroupMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchUnits: build.infiniteQuery(definePagedQuery('searchUnits', 'Units')),
    listUnitsInTransit: build.infiniteQuery(definePagedQuery('listUnitsInTransit', 'Units')),
    getUnitChain: build.query({
      ...defineQuery('getUnitChain', 'Units'),
      providesTags: ['Units', 'Anomalies'],
    }),
    getUnitOrigins: build.query(defineQuery('getUnitOrigins', 'Units')),
    postCorrection: build.mutation(defineMutation('postCorrection')),
    listAnomalies: build.infiniteQuery(definePagedQuery('listAnomalies', 'Anomalies')),
    countAnomalies: build.query(defineQuery('countAnomalies', 'Anomalies')),
    getAnomaly: build.query(defineQuery('getAnomaly', 'Anomalies')),
    updateAnomaly: build.mutation(defineMutation('updateAnomaly')),
    updateAnomalyGroup: build.mutation(defineMutation('updateAnomalyGroup')),
  }),
});

/**
 * Returns the items of all loaded pages.
 * @param {{ pages: { items: object[] }[] } | undefined} pagedData
 */
export const listPageItems = (pagedData) => pagedData?.pages.flatMap(({ items }) => items) ?? [];
