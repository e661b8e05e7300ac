import { CERTIFICATE_THRESHOLDS, DAY, type Certificate, type Severity } from '@pomona/protocol';
import type { MachineRow } from '../fleet/tables';
import { declaredFix } from './declaredFix';
import type { Finding } from './record';

function severityOf({ selfRenewing }: Certificate, daysLeft: number): Severity | null {
  // One that renews itself is always close to its end, so only a missed renewal is news.
  if (selfRenewing) return daysLeft <= 0 ? 'critical' : null;
  if (daysLeft <= CERTIFICATE_THRESHOLDS.critical) return 'critical';
  return daysLeft <= CERTIFICATE_THRESHOLDS.warning ? 'warning' : null;
}

function timeLeft(days: number): string {
  if (days <= 0) return 'has expired';
  if (days < 1) return 'expires within a day';
  return days < 1.5 ? 'expires in 1 day' : `expires in ${Math.round(days)} days`;
}

/** The most urgent first. The subject is the name, which a renewal keeps. */
export function certificateFindings({ certificates, fixes }: MachineRow, now: Date): Finding[] {
  return certificates
    .toSorted((a, b) => Date.parse(a.notAfter) - Date.parse(b.notAfter))
    .flatMap((certificate): Finding[] => {
      const { name, notAfter } = certificate;
      const daysLeft = (Date.parse(notAfter) - now.getTime()) / DAY;
      const severity = severityOf(certificate, daysLeft);
      if (!severity) return [];
      return [
        {
          subject: name,
          severity,
          message: `${name} ${timeLeft(daysLeft)}`,
          evidence: { type: 'ssl_expiry', name, notAfter },
          suggestedFix: declaredFix(fixes, 'ssl_expiry'),
        },
      ];
    });
}
