import type { Machine } from '@pomona/protocol';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { byName } from './byName';
import { overviewOf, type FleetFilter } from './overview';

export const fleetQuery = queryOptions({
  queryKey: ['fleet'],
  // Sorted once here, it is nearly in order for the sort that follows each event.
  queryFn: ({ signal }) => api('GET /machines', { signal }).then((fleet) => fleet.sort(byName)),
  // Events keep it true; a row that scrolls into view must not fetch it again.
  staleTime: Infinity,
  meta: { essential: true },
});

export const DETAILS_KEY = ['machine'];
export const detailKey = (id: string) => [...DETAILS_KEY, id];

export const useMachines = () => useQuery(fleetQuery);

export const useOverview = (filter: FleetFilter, search: string) =>
  useQuery({ ...fleetQuery, select: (fleet) => overviewOf(fleet, filter, search) });

/** Redraws its caller only when this one Mac changes. */
export function useMachine(id: string | null | undefined): Machine | undefined {
  return useQuery({ ...fleetQuery, select: (fleet) => fleet.find((mac) => mac.id === id) }).data;
}

export const useMachineDetail = (id: string, enabled = true) =>
  useQuery({ ...detailQuery(id), enabled });

export const detailQuery = (id: string) =>
  queryOptions({
    queryKey: detailKey(id),
    queryFn: ({ signal }) => api('GET /machines/:id', { params: { id }, signal }),
  });
