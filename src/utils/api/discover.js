import { searchChanged } from '../state/events';
import { on } from '../state/listeners';
import { BY_CURSOR, api, onSuccess, pageRequest, stampPage } from './api';

/** @import { Filters } from '../rules/schemas/filters' */

/** @param {Filters} filters */
const asFilters = (filters) => filters;

const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    discover: build.infiniteQuery({
      // A reload starts again from the top.
      infiniteQueryOptions: { ...BY_CURSOR, refetchCachedPages: false },
      /** @param {{queryArg: void, pageParam: string}} page */
      query: ({ pageParam }) => pageRequest('/discover', pageParam),
      transformResponse: stampPage,
      providesTags: ['Discover'],
    }),
    filters: build.query({
      /** @param {void} _ */
      query: (_) => ({ url: '/filters' }),
      transformResponse: asFilters,
      providesTags: ['Filters'],
    }),
    saveFilters: build.mutation({
      /** @param {Filters} data */
      query: (data) => ({ method: 'PUT', url: '/filters', data }),
      transformResponse: asFilters,
      invalidatesTags: onSuccess('Discover'),
      onQueryStarted: (_filters, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(cacheFilters(data)),
          () => {},
        ),
    }),
  }),
});

/**
 * @param {Filters} value
 * @returns {import('@reduxjs/toolkit').UnknownAction}
 */
const cacheFilters = (value) =>
  discoverApi.util.upsertQueryEntries([{ endpointName: 'filters', arg: undefined, value }]);

on(searchChanged, () => api.util.invalidateTags(['Discover']));

export const { useDiscoverInfiniteQuery, useFiltersQuery, useSaveFiltersMutation } = discoverApi;
