import type { Project } from '@pomona/protocol';
import type { ProjectRow } from './tables';

export const toProject = (row: ProjectRow): Project => ({
  ...row,
  startedAt: row.startedAt?.toISOString() ?? null,
  exitedAt: row.exitedAt?.toISOString() ?? null,
});
