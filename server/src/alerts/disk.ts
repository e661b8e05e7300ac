import { DISK_THRESHOLDS } from '@pomona/protocol';
import type { MachineRow } from '../fleet/tables';
import { declaredFix } from './declaredFix';
import type { Finding } from './record';

/** An alert that already stands lasts down to a lower threshold than the one that raised it. */
export function diskFindings(machine: MachineRow, isStanding: boolean): Finding[] {
  const { diskUsedPct: usedPct, diskFreeBytes: freeBytes, diskTotalBytes: totalBytes } = machine;
  if (usedPct < DISK_THRESHOLDS[isStanding ? 'clear' : 'warning']) return [];
  return [
    {
      subject: '',
      severity: usedPct >= DISK_THRESHOLDS.critical ? 'critical' : 'warning',
      message: `Disk is ${Math.round(usedPct)}% full`,
      evidence: { type: 'disk_pressure', usedPct, freeBytes, totalBytes },
      suggestedFix: declaredFix(machine.fixes, 'disk_pressure'),
    },
  ];
}
