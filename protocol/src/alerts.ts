import * as z from 'zod/mini';
import type { PortHolder } from './agent';
import type { CommandArgs, CommandKind } from './commands';
import type { CrashCause } from './crashCause';
import { idField, pageQuery, type Revised, type Timestamp } from './fields';
import type { LogEntry } from './logs';

export const ALERT_TYPES = [
  'crash',
  'unreachable',
  'disk_pressure',
  'ssl_expiry',
  'other',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** Lowest first. */
export const SEVERITIES = ['info', 'warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const ALERT_STATUSES = ['open', 'acknowledged', 'resolved'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

/** Percent used. An alert resolves only under `clear`, so a disk hovering at 90% alerts once. */
export const DISK_THRESHOLDS = { clear: 88, warning: 90, critical: 97 } as const;

/** Days left. */
export const CERTIFICATE_THRESHOLDS = { warning: 14, critical: 3 } as const;

/** What "Apply fix" proposes. */
export interface SuggestedFix {
  kind: CommandKind;
  projectId: string | null;
  args: CommandArgs;
  /** Such as "Restart api". */
  label: string;
}

export type AlertEvidence =
  | {
      type: 'crash';
      exitCode: number | null;
      lines: LogEntry[];
      cause: CrashCause | null;
      portHolder: PortHolder | null;
      /** The cause in a sentence, such as "Port 3000 is held by node (pid 812)." */
      explanation: string | null;
    }
  | { type: 'disk_pressure'; usedPct: number; freeBytes: number | null; totalBytes: number | null }
  | { type: 'ssl_expiry'; name: string; notAfter: Timestamp }
  | { type: 'unreachable'; lastSeenAt: Timestamp; explanation: string | null }
  | { type: 'other'; detail: string };

export interface Alert extends Revised {
  machineId: string;
  projectId: string | null;
  type: AlertType;
  severity: Severity;
  message: string;
  createdAt: Timestamp;
  status: AlertStatus;
  suggestedCommandId: string | null;
  suggestedFix: SuggestedFix | null;
  evidence: AlertEvidence;
  machineName: string;
  projectName: string | null;
  /** How often its cause has happened while it was unresolved. */
  count: number;
  /** When it last opened, reopened or escalated. Each value is worth one notification. */
  raisedAt: Timestamp;
  acknowledgedByName: string | null;
  resolvedAt: Timestamp | null;
}

/** Open alerts, by severity. */
export type AlertCounts = Record<Severity, number>;

export const alertsQuery = z.extend(pageQuery, {
  status: z.optional(z.enum(ALERT_STATUSES)),
  machineId: z.optional(idField),
});

export const acknowledgeBody = z.object({ status: z.literal('acknowledged') });
