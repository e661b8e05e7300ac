import { Notice } from '@/components/Notice';
import { markOffered, usePreferences } from '@/notifications/preferences';
import { useNotificationSettings } from '@/notifications/useNotificationSettings';

/** Leads to the system's permission prompt once there is a Mac to be told about. */
export function NotificationOffer() {
  const { permission, enable } = useNotificationSettings();
  const offered = usePreferences((preferences) => preferences.offered);
  if (permission !== 'undetermined' || offered) return null;

  function accept() {
    markOffered();
    enable();
  }

  return (
    <Notice tone="brand" icon="notifications" action={{ label: 'Turn on', onPress: accept }}>
      Get notified when a Mac needs you.
    </Notice>
  );
}
