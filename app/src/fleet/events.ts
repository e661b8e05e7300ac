import type { Alert, Machine, MachineDetail } from '@pomona/protocol';
import { QueryObserver } from '@tanstack/react-query';
import { newest, upsert, without } from '@/lib/revisions';
import { updateCached } from '@/services/liveCache';
import { dropAndRefetch, queryClient } from '@/services/queryClient';
import type { ServerHandlers } from '@/services/socket';
import { detailKey, detailQuery, DETAILS_KEY, fleetQuery } from './queries';

const DETAILS_KEPT_READY = 12;

const newestFirst = (a: Alert, b: Alert) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

export function storeMachine(machine: Machine) {
  updateCached<Machine[]>(fleetQuery.queryKey, (fleet) => upsert(fleet, machine));
  updateCached<MachineDetail>(detailKey(machine.id), (detail) => ({
    ...detail,
    ...newest<Machine>(detail, machine),
  }));
}

/** In a fleet of the usual size, every Mac then opens at once, and opens offline too. */
async function prefetchDetails() {
  await queryClient.prefetchQuery(fleetQuery);
  const fleet = queryClient.getQueryData(fleetQuery.queryKey) ?? [];
  for (const { id } of fleet.slice(0, DETAILS_KEPT_READY)) {
    void queryClient.prefetchQuery({ ...detailQuery(id), staleTime: Infinity });
  }
}

export const fleetEvents: ServerHandlers = {
  connect: () => void prefetchDetails(),
  'machine:state': storeMachine,
  'machine:removed': ({ id }) =>
    updateCached<Machine[]>(fleetQuery.queryKey, (fleet) => without(fleet, id)),
  'project:state': (project) =>
    updateCached<MachineDetail>(detailKey(project.machineId), (detail) => ({
      ...detail,
      projects: upsert(detail.projects, project),
    })),
  'project:removed': ({ id }) =>
    updateCached<MachineDetail>(DETAILS_KEY, (detail) => ({
      ...detail,
      projects: without(detail.projects, id),
    })),
  'alert:new': (alert) =>
    updateCached<MachineDetail>(detailKey(alert.machineId), (detail) => ({
      ...detail,
      recentAlerts: upsert(detail.recentAlerts, alert).sort(newestFirst),
    })),
};

/**
 * Keeps the fleet loaded on every screen, and clears out what was cached about a Mac that has left
 * it: unpaired, or no longer shared, whether or not the app was running at the time.
 */
export function watchFleet(): () => void {
  const observer = new QueryObserver(queryClient, {
    ...fleetQuery,
    select: (fleet) => fleet.map(({ id }) => id),
    notifyOnChangeProps: ['data'],
  });
  let known = observer.getCurrentResult().data ?? [];
  return observer.subscribe(({ data: ids = known }) => {
    const present = new Set(ids);
    const oneLeft = known.some((id) => !present.has(id));
    known = ids;
    if (oneLeft) dropAndRefetch();
  });
}
