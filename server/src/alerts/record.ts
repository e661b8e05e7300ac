import type { Alert } from '@pomona/protocol';
import type { AlertRow } from './tables';

/** Something that is wrong with a Mac right now. */
export interface Finding extends Pick<
  AlertRow,
  'subject' | 'severity' | 'message' | 'evidence' | 'suggestedFix'
> {
  projectId?: string;
  projectName?: string;
}

export function toAlert(row: AlertRow, machineName: string): Alert {
  return {
    id: row.id,
    revision: row.revision,
    machineId: row.machineId,
    machineName,
    projectId: row.projectId,
    projectName: row.projectName,
    type: row.type,
    severity: row.severity,
    status: row.status,
    message: row.message,
    evidence: row.evidence,
    suggestedFix: row.suggestedFix,
    suggestedCommandId: row.suggestedCommandId,
    count: row.count,
    acknowledgedByName: row.acknowledgedByName,
    createdAt: row.createdAt.toISOString(),
    raisedAt: row.raisedAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}
