import { createApi } from '@reduxjs/toolkit/query/react';

import { readDashboard, writeDashboard } from '../db/dashboardRepository';
import { callWithSession } from '../sync/session';

export const SERVER_TAGS = ['Units', 'Anomalies', 'Dashboard'];

const callOperation = async (request, { extra: { services, getAccount } }) => {
  try {
    return { data: await callWithSession(services, getAccount(), request) };
  } catch ({ code, reason, status }) {
    return { error: { code, reason, status } };
  }
};

const fetchDashboard = async (parameters, queryApi) => {
  const { project, from, to } = parameters;
  const { services, getAccount } = queryApi.extra;
  const { store } = getAccount();
  const { data: figures, error } = await callOperation(
    { operation: 'getDashboard', parameters },
    queryApi,
  );
  if (figures) {
    const dashboard = { figures, from, to, fetchedAt: services.clock.now() };
    // Full storage must not hide figures that arrived.
    await writeDashboard(store, project, dashboard).catch(() => {});
    return { data: { ...dashboard, isCached: false } };
  }
  const storedDashboard = error.status ? null : await readDashboard(store, project);
  return storedDashboard ? { data: { ...storedDashboard, isCached: true } } : { error };
};

/** Server reads for screens. An endpoint's `query` returns `{ operation, parameters }`. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: callOperation,
  tagTypes: SERVER_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: (builder) => ({
    getDashboard: builder.query({ queryFn: fetchDashboard, providesTags: ['Dashboard'] }),
  }),
});

export const { useGetDashboardQuery } = serverApi;
