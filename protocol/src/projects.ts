import type { PortHolder } from './agent';
import type { Revised, Timestamp } from './fields';

export const PROJECT_STATES = ['running', 'stopped', 'starting', 'stopping', 'crashed'] as const;
export type ProjectState = (typeof PROJECT_STATES)[number];

export interface Project extends Revised {
  machineId: string;
  name: string;
  state: ProjectState;
  lastExitCode: number | null;
  ports: number[];
  startedAt: Timestamp | null;
  commandLine: string;
  cwd: string | null;
  pid: number | null;
  exitedAt: Timestamp | null;
  /** Other processes that hold a port this project needs. */
  portHolders: PortHolder[];
}
