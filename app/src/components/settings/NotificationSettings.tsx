import { ALERT_TYPES, wantsAlert, type AlertType } from '@pomona/protocol';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useNotificationSettings } from '@/notifications/useNotificationSettings';
import { showFailure, showToast } from '@/stores/toastStore';

const topics: Record<AlertType, string> = {
  crash: 'Crashes',
  unreachable: 'Unreachable Macs',
  disk_pressure: 'Disk pressure',
  ssl_expiry: 'Certificate expiry',
  other: 'Other',
};

export function NotificationSettings() {
  const { prefs, setPref, permission, pushedByServer, enable, sendTest, error } =
    useNotificationSettings();
  return (
    <Section title="Notify me about">
      {(permission === 'denied' || permission === 'undetermined') && (
        <Notice
          tone="warn"
          icon="notifications-off"
          action={{ label: 'Enable', onPress: () => void enable().catch(showFailure) }}
        >
          Notifications are off. Alerts still appear in the app.
        </Notice>
      )}
      {permission === 'unsupported' && (
        <Notice tone="inkSoft">
          This browser can’t show notifications. Alerts still appear in the app.
        </Notice>
      )}
      <RowGroup>
        {ALERT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={topics[type]}
            value={wantsAlert(prefs, type)}
            onChange={(on) => setPref(type, on)}
          />
        ))}
        {permission === 'granted' && (
          <Button
            variant="quiet"
            label="Send a test notification"
            onPress={() =>
              void sendTest().then(() => showToast('Test notification sent'), showFailure)
            }
          />
        )}
      </RowGroup>
      {error && <Notice tone="bad">{error.message}</Notice>}
      {permission === 'granted' && !pushedByServer && (
        <Text variant="caption" tone="inkSoft">
          No push gateway reaches this device, so notifications arrive only while Pomona is open.
          Critical alerts can also come by email: see your account above.
        </Text>
      )}
    </Section>
  );
}
