import type { Alert } from '@pomona/protocol';
import { router } from 'expo-router';
import { ALERT_STATUS_LABELS, ALERT_TYPE_LOOKS, SEVERITY_LOOKS } from '@/alerts/wording';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatAge, formatAgo } from '@/lib/time';

interface Props {
  alert: Alert;
  /** For a Mac's own screen, which mixes statuses and need not repeat the Mac's name. */
  compact?: boolean;
}

export function AlertRow({ alert, compact }: Props) {
  const type = ALERT_TYPE_LOOKS[alert.type];
  const severity = SEVERITY_LOOKS[alert.severity];
  const resolved = alert.status === 'resolved';
  const age = useTicking((now) => (compact ? formatAgo : formatAge)(alert.raisedAt, now));
  const details = compact
    ? [ALERT_STATUS_LABELS[alert.status], age]
    : [type.label, alert.machineName, alert.projectName, alert.count > 1 && `${alert.count} times`];

  return (
    <Row
      icon={type.icon}
      iconTone={resolved ? 'inkFaint' : severity.tone}
      title={alert.message}
      subtitle={
        <>
          <Text tone={severity.tone}>{severity.label}</Text>
          {` · ${details.filter(Boolean).join(' · ')}`}
          {!compact && !resolved && alert.suggestedFix && (
            <Text tone="brand">{'\nFix available'}</Text>
          )}
        </>
      }
      aside={
        !compact && (
          <Text variant="code" tone="inkFaint">
            {age}
          </Text>
        )
      }
      chevron={!!compact}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    />
  );
}
