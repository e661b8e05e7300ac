import type { AlertCounts, AlertStatus, AlertType, Severity } from '@pomona/protocol';
import type { IconName } from '@/components/Icon';
import { countOf } from '@/lib/format';
import type { Tone } from '@/theme';

export const ALERT_TYPE_LOOKS: Record<AlertType, { label: string; icon: IconName }> = {
  crash: { label: 'Crash', icon: 'flash' },
  unreachable: { label: 'Unreachable', icon: 'cloud-offline' },
  disk_pressure: { label: 'Disk pressure', icon: 'pie-chart' },
  ssl_expiry: { label: 'Certificate', icon: 'lock-closed' },
  other: { label: 'Problem', icon: 'construct' },
};

export const SEVERITY_LOOKS: Record<Severity, { label: string; tone: Tone; icon: IconName }> = {
  critical: { label: 'Critical', tone: 'bad', icon: 'alert-circle' },
  warning: { label: 'Warning', tone: 'warn', icon: 'warning' },
  info: { label: 'Info', tone: 'brand', icon: 'information-circle' },
};

export const ALERT_STATUS_LABELS: Record<AlertStatus, string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
};

/** "2 critical, 1 warning" */
export function summarizeOpenAlerts({ critical, warning, info }: AlertCounts): string {
  const parts = [
    critical > 0 && countOf(critical, 'critical', 'critical'),
    warning > 0 && countOf(warning, 'warning'),
    info > 0 && countOf(info, 'note'),
  ];
  return parts.filter(Boolean).join(', ') || 'Nothing open';
}
