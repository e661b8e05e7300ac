import type { Alert } from '@pomona/protocol';
import { router } from 'expo-router';
import { useAlert } from '@/alerts/queries';
import { ALERT_TYPE_LOOKS, SEVERITY_LOOKS } from '@/alerts/wording';
import { Badge } from '@/components/Badge';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatAgo } from '@/lib/time';
import { refresh } from '@/services/refresh';
import { AlertActions } from './AlertActions';
import { AlertEvidence } from './AlertEvidence';
import { AlertHistory } from './AlertHistory';

const RESOLVED = { label: 'Resolved', tone: 'good', icon: 'checkmark-circle' } as const;

export function AlertScreen({ id }: { id: string }) {
  const query = useAlert(id);
  const alert = query.data;
  return (
    <Screen
      title={alert ? ALERT_TYPE_LOOKS[alert.type].label : 'Alert'}
      subtitle={alert && <Origin alert={alert} />}
      accessory={
        alert && (
          <Badge {...(alert.status === 'resolved' ? RESOLVED : SEVERITY_LOOKS[alert.severity])} />
        )
      }
      back={{ label: 'Alerts', href: '/alerts' }}
      onRefresh={refresh}
    >
      {alert ? (
        <>
          <OfflineBanner />
          <Text variant="barTitle" maxFontSizeMultiplier={1.8} selectable>
            {alert.status === 'resolved' && <Text tone="inkSoft">Earlier: </Text>}
            {alert.message}
          </Text>
          <AlertEvidence alert={alert} />
          <AlertActions alert={alert} />
          <AlertHistory alert={alert} />
          <Related alert={alert} />
        </>
      ) : (
        <QueryFallback query={query} subject="alert" />
      )}
    </Screen>
  );
}

function Origin({ alert }: { alert: Alert }) {
  const age = useTicking((now) => formatAgo(alert.raisedAt, now));
  return `On ${alert.machineName} · ${age}${alert.status === 'acknowledged' ? ' · Acknowledged' : ''}`;
}

function Related({ alert: { machineId, machineName, projectId, projectName } }: { alert: Alert }) {
  const subject = projectId
    ? (`/projects/${projectId}` as const)
    : (`/machines/${machineId}` as const);
  return (
    <Section title="Look closer">
      <RowGroup>
        {projectId && projectName ? (
          <Row
            icon="layers-outline"
            title={projectName}
            subtitle="Project"
            onPress={() => router.push(subject, { withAnchor: true })}
          />
        ) : null}
        <Row
          icon="desktop-outline"
          title={machineName}
          subtitle="Mac"
          onPress={() => router.push(`/machines/${machineId}`, { withAnchor: true })}
        />
        <Row
          icon="terminal-outline"
          title="Logs"
          subtitle="The latest lines"
          onPress={() => router.push(`${subject}/logs`)}
        />
        <Row
          icon="chatbubbles-outline"
          title="Ask about it"
          subtitle="Start a chat with this Mac"
          onPress={() => router.push(`/chat/new?machineId=${machineId}`)}
        />
      </RowGroup>
    </Section>
  );
}
