import { ALERT_STATUSES, type AlertStatus } from '@pomona/protocol';
import { useState, type ComponentProps } from 'react';
import { useAlertCounts, useAlerts, useOpenAlertCount } from '@/alerts/queries';
import { ALERT_STATUS_LABELS, summarizeOpenAlerts } from '@/alerts/wording';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TimelineScreen } from '@/components/paging/TimelineScreen';
import { Segmented } from '@/components/Segmented';
import { AlertRow } from './AlertRow';

const WHEN_EMPTY: Record<AlertStatus, ComponentProps<typeof EmptyState>> = {
  open: {
    icon: 'checkmark-circle-outline',
    tone: 'good',
    title: 'All quiet',
    message: 'Crashes, silent Macs, full disks and expiring certificates show up here.',
  },
  acknowledged: {
    icon: 'eye-outline',
    title: 'Nothing acknowledged',
    message: 'Acknowledge an open alert to set it aside here until its cause ends.',
  },
  resolved: {
    icon: 'archive-outline',
    title: 'Nothing resolved yet',
    message: 'An alert moves here by itself when its cause ends.',
  },
};

export function AlertsScreen() {
  const [status, setStatus] = useState<AlertStatus>('open');
  const list = useAlerts(status);
  const counts = useAlertCounts();
  const openCount = useOpenAlertCount();
  const options = ALERT_STATUSES.map((value) => ({
    value,
    label: ALERT_STATUS_LABELS[value],
    count: value === 'open' && openCount > 0 ? openCount : undefined,
  }));

  return (
    <TimelineScreen
      title="Alerts"
      subtitle={counts ? summarizeOpenAlerts(counts) : 'From all your Macs'}
      header={
        <Segmented label="Alert state" options={options} value={status} onChange={setStatus} />
      }
      list={list}
      filter={(alert) => alert.status === status}
      timeOf={(alert) => alert.raisedAt}
      renderRecord={(alert) => (
        <Card flush>
          <AlertRow alert={alert} />
        </Card>
      )}
      empty={<EmptyState {...WHEN_EMPTY[status]} />}
    />
  );
}
