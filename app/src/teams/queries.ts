import type { Member, NewInvitation, RouteInput } from '@pomona/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { dropAndRefetch, queryClient } from '@/services/queryClient';
import { setUser } from '@/stores/session';
import { showFailure } from '@/stores/toastStore';

const queryKey = ['team'];
const refetchTeam = () => queryClient.invalidateQueries({ queryKey });

export const useTeam = () =>
  useQuery({ queryKey, queryFn: ({ signal }) => api('GET /team', { signal }) });

export const renameTeam = (body: RouteInput<'PATCH /team', 'body'>) =>
  api('PATCH /team', { body }).then(refetchTeam);

/** Without an address, the code works for whoever is given it. */
export async function invite(email: string | null): Promise<NewInvitation> {
  const invitation = await api('POST /team/invitations', { body: { email: email ?? undefined } });
  await refetchTeam();
  return invitation;
}

export const revokeInvitation = (id: string) =>
  api('DELETE /team/invitations/:id', { params: { id } }).then(refetchTeam);

export const removeMember = (id: string) =>
  api('DELETE /team/members/:id', { params: { id } }).then(refetchTeam);

export async function joinTeam(body: RouteInput<'POST /team/join', 'body'>): Promise<void> {
  setUser(await api('POST /team/join', { body }));
  await refetchTeam();
}

export async function leaveTeam(): Promise<void> {
  setUser(await api('POST /team/leave'));
  dropAndRefetch();
}

/** A switch moves at once, and moves back if the server refuses. */
export function useGrants(member: Member) {
  const saving = useMutation({
    // Each request carries the whole list, so quick taps must reach the server in order.
    scope: { id: `grants ${member.userId}` },
    mutationFn: (operateMachineIds: string[]) =>
      api('PATCH /team/members/:id', {
        params: { id: member.userId },
        body: { operateMachineIds },
      }),
    onSuccess: refetchTeam,
    onError: showFailure,
  });
  const granted = saving.isPending ? saving.variables : member.operateMachineIds;
  return {
    granted,
    setGrant: (machineId: string, on: boolean) =>
      saving.mutate(on ? [...granted, machineId] : granted.filter((id) => id !== machineId)),
  };
}
