import type { NoteTopic } from '@pomona/protocol';
import type { MachineRow } from '../fleet/tables';
import type { CommandRow } from './tables';

interface Obstacle {
  topic: NoteTopic;
  /** Said in Confirm. */
  warning: string;
  /** Said when the Mac hasn't come back. */
  cause: string;
}

/** What could keep a Mac from coming back after a restart, in the order that it would meet them. */
export function comebackObstacles({ name, restart }: MachineRow): Obstacle[] {
  const { fileVault = null, startsAtBoot = null, meshWaitsForLogin = false } = restart ?? {};
  const obstacles: (Obstacle | false)[] = [
    fileVault === true && {
      topic: 'filevault',
      warning: `FileVault is on, so ${name} won’t come back by itself. Someone has to enter its password first.`,
      cause: 'FileVault is on, so it is probably waiting for its password.',
    },
    startsAtBoot === false && {
      topic: 'login',
      warning: `The agent starts only at login, so ${name} won’t come back by itself unless it logs in automatically.`,
      cause: 'Its agent starts only at login, so it is probably waiting at the login window.',
    },
    meshWaitsForLogin && {
      topic: 'network',
      warning: `Tailscale connects only after someone logs in, so ${name} may stay unreachable.`,
      cause: 'Its Tailscale app connects only after someone logs in.',
    },
    fileVault === null && {
      topic: 'filevault',
      warning: `Pomona can’t tell whether FileVault is on. If it is, ${name} will wait for its password.`,
      cause: 'If FileVault is on, it is waiting for its password.',
    },
    startsAtBoot === null && {
      topic: 'login',
      warning: `Pomona can’t tell whether the agent starts at boot. If it doesn’t, ${name} will stay unreachable.`,
      cause: 'Its agent may not be set to start at boot.',
    },
  ];
  return obstacles.filter((obstacle) => obstacle !== false);
}

/** Whether a restart now faces an obstacle that its preview didn't warn of. */
export const hasNewObstacle = (
  { kind, notes, machineName }: CommandRow,
  machine: MachineRow,
): boolean =>
  kind === 'restart_machine' &&
  comebackObstacles({ ...machine, name: machineName }).some(
    ({ warning }) => !notes.some(({ text }) => text === warning),
  );

export const likelyCause = (machine: MachineRow): string =>
  comebackObstacles(machine)[0]?.cause ??
  'It may be installing an update, or have lost its power or network.';
