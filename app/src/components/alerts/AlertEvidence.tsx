import type { Alert, AlertType, AlertEvidence as Evidence } from '@pomona/protocol';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CodeBlock } from '@/components/CodeBlock';
import { Fact } from '@/components/Fact';
import { FactCard } from '@/components/FactCard';
import { DiskCard } from '@/components/fleet/DiskCard';
import { LogExcerpt } from '@/components/logs/LogExcerpt';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { UNREACHABLE_ADVICE } from '@/fleet/looks';
import { useMachineDetail } from '@/fleet/queries';
import { formatBytes, formatPercent } from '@/lib/format';
import { formatClock, formatDate } from '@/lib/time';
import { crashExcerpt } from '@/logs/crashExcerpt';
import { Moment } from './Moment';

type EvidenceOf<Type> = Extract<Evidence, { type: Type }>;

const FOLDED_LINES = 5;

/** For the alerts that Pomona can suggest no fix for. */
const NEXT_STEPS: Partial<Record<AlertType, string>> = {
  unreachable: UNREACHABLE_ADVICE,
  ssl_expiry: 'Renew the certificate. This clears once the Mac reads the new one.',
  other: 'Correct this on the Mac, and the alert clears by itself.',
};

export function AlertEvidence({ alert }: { alert: Alert }) {
  const { evidence, machineId } = alert;
  const nextStep = alert.status !== 'resolved' && !alert.suggestedFix && NEXT_STEPS[alert.type];
  const explanation = ('explanation' in evidence && evidence.explanation) || nextStep;
  return (
    <>
      {explanation ? (
        <Notice tone="warn" icon="bulb">
          {explanation}
        </Notice>
      ) : null}
      {evidence.type === 'crash' && <Crash {...evidence} />}
      {evidence.type === 'disk_pressure' && <Disk {...evidence} machineId={machineId} />}
      {evidence.type === 'ssl_expiry' && (
        <FactCard>
          <Fact label="Name" mono>
            {evidence.name}
          </Fact>
          <Fact label="Valid until">
            {`${formatDate(evidence.notAfter)}, ${formatClock(evidence.notAfter)}`}
          </Fact>
        </FactCard>
      )}
      {evidence.type === 'unreachable' && (
        <FactCard>
          <Moment label="Last heard from" time={evidence.lastSeenAt} />
        </FactCard>
      )}
      {evidence.type === 'other' && evidence.detail !== alert.message && (
        <CodeBlock code={evidence.detail} copyLabel="Copy details" />
      )}
    </>
  );
}

function Crash({ exitCode, lines }: EvidenceOf<'crash'>) {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Section title="Last lines" detail={exitCode === null ? undefined : `Exit code ${exitCode}`}>
      <LogExcerpt
        lines={unfolded ? lines : crashExcerpt(lines, FOLDED_LINES)}
        rowsPerLine={unfolded || lines.length <= FOLDED_LINES ? undefined : 4}
        whenEmpty="It printed nothing before it crashed."
      >
        {lines.length > FOLDED_LINES && (
          <Button
            variant="quiet"
            label={unfolded ? 'Show fewer' : `Show all ${lines.length} lines`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </LogExcerpt>
    </Section>
  );
}

function Disk(props: EvidenceOf<'disk_pressure'> & { machineId: string }) {
  const machine = useMachineDetail(props.machineId).data;
  if (machine)
    return (
      <Section title="Disk now">
        <DiskCard machine={machine} />
      </Section>
    );
  return (
    <FactCard>
      <Fact label="Used">{formatPercent(props.usedPct)}</Fact>
      {props.freeBytes !== null && <Fact label="Free">{formatBytes(props.freeBytes)}</Fact>}
    </FactCard>
  );
}
