import type { MachineDetail } from '@pomona/protocol';
import { queryClient } from '@/services/queryClient';
import { DETAILS_KEY } from './queries';

/** Lets a project or an alert open at once, and offline, from the Mac's screen that listed it. */
export function findInMachines<List extends 'projects' | 'recentAlerts'>(list: List, id: string) {
  return queryClient
    .getQueriesData<MachineDetail>({ queryKey: DETAILS_KEY })
    .flatMap(([, machine]): MachineDetail[List][number][] => machine?.[list] ?? [])
    .filter((record) => record.id === id);
}
