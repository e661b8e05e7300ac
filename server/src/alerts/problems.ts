import type { MachineRow } from '../fleet/tables';
import { shortened } from '../text';
import { declaredFix } from './declaredFix';
import type { Finding } from './record';

const HEADLINE_LENGTH = 160;

export const problemFindings = ({ problems, fixes }: MachineRow): Finding[] =>
  problems.map(({ key, message }) => ({
    subject: key,
    severity: 'warning',
    message: shortened(message.trim().replace(/\s*\n.*/s, ''), HEADLINE_LENGTH),
    evidence: { type: 'other', detail: message },
    suggestedFix: declaredFix(fixes, 'other'),
  }));
