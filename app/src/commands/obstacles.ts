import { accessTo, MESSAGES, refusalOf, type Action, type Command } from '@pomona/protocol';
import { useMachine, useMachineDetail } from '@/fleet/queries';
import { useOnline } from '@/stores/connection';
import { useUser } from '@/stores/session';

/** Tells why an action on a Mac can't be taken now, by the rule that the server enforces. */
export function useObstacles(machineId: string) {
  const online = useOnline();
  const machine = useMachine(machineId);
  const user = useUser();
  return (action: Omit<Action, 'machine'>): string | undefined => {
    if (!online) return MESSAGES.noConnection;
    return machine && refusalOf({ ...action, machine }, accessTo(user, machine))?.message;
  };
}

/** Why a proposed command can't be confirmed now. Things may have changed since it was proposed. */
export function useCommandObstacle(command: Command): string | undefined {
  const { kind, machineId, projectId } = command;
  const obstacleTo = useObstacles(machineId);
  const online = useOnline();
  const user = useUser();
  const projects = useMachineDetail(machineId, projectId !== null).data?.projects;
  const project = projects?.find(({ id }) => id === projectId);
  if (command.requestedBy !== user.id) return `Only ${command.requestedByName} can confirm this.`;
  // Without the project's state the rule can't be applied here, and the server decides.
  if (online && projectId !== null && !project) return undefined;
  return obstacleTo({ kind, project });
}
