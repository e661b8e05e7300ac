import type { Alert } from '@pomona/protocol';
import { ALERT_STATUS_LABELS, SEVERITY_LOOKS } from '@/alerts/wording';
import { Fact } from '@/components/Fact';
import { FactCard } from '@/components/FactCard';
import { Section } from '@/components/Section';
import { Moment } from './Moment';

export function AlertHistory({ alert }: { alert: Alert }) {
  const { count, createdAt, raisedAt, acknowledgedByName, resolvedAt } = alert;
  return (
    <Section title="Details">
      <FactCard>
        <Fact label="Status">{ALERT_STATUS_LABELS[alert.status]}</Fact>
        <Fact label="Severity">{SEVERITY_LOOKS[alert.severity].label}</Fact>
        <Moment label="Raised" time={createdAt} />
        {raisedAt !== createdAt && <Moment label="Raised again" time={raisedAt} />}
        {count > 1 && <Fact label="Happened">{`${count} times`}</Fact>}
        {acknowledgedByName ? <Fact label="Acknowledged by">{acknowledgedByName}</Fact> : null}
        {resolvedAt ? <Moment label="Resolved" time={resolvedAt} /> : null}
      </FactCard>
    </Section>
  );
}
