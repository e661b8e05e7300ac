/** All that is needed to decide what a user may do. */
export interface Viewer {
  id: string;
  /** The owner of the user's team, whose Macs are the team's. */
  teamOwnerId: string | null;
  operateMachineIds: string[];
}

export type Access = 'none' | 'read' | 'operate' | 'own';

/** The accounts whose Macs a user sees. */
export function visibleAccountIds(viewer: Viewer): string[] {
  const { id, teamOwnerId } = viewer;
  return teamOwnerId === null || teamOwnerId === id ? [id] : [id, teamOwnerId];
}

/** The one decision on who may see or operate a Mac. */
export function accessTo(viewer: Viewer, machine: { id: string; ownerAccountId: string }): Access {
  if (machine.ownerAccountId === viewer.id) return 'own';
  if (!visibleAccountIds(viewer).includes(machine.ownerAccountId)) return 'none';
  return viewer.operateMachineIds.includes(machine.id) ? 'operate' : 'read';
}

export const mayOperate = (access: Access): boolean => access === 'operate' || access === 'own';
