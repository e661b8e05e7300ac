import { accessTo, type RouteInput } from '@pomona/protocol';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useUser } from '@/stores/session';
import { byName } from './byName';
import { storeMachine } from './events';
import { fleetQuery } from './queries';

/** The Macs that the user paired, and so may manage, by name. */
export function useOwnMachines() {
  const user = useUser();
  return useQuery({
    ...fleetQuery,
    select: (fleet) => fleet.filter((mac) => accessTo(user, mac) === 'own').sort(byName),
  });
}

export const updateMachine = (id: string, body: RouteInput<'PATCH /machines/:id', 'body'>) =>
  api('PATCH /machines/:id', { params: { id }, body }).then(storeMachine);
