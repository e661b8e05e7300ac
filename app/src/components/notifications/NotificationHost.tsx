import { useEffect } from 'react';
import { keepRegistered } from '@/notifications/registration';
import { requestScreen } from '@/notifications/requestedScreen';
import { useAnnouncements } from '@/notifications/useAnnouncements';
import { useScreenRequests } from '@/notifications/useScreenRequests';
import { useServices } from '@/services/services';
import { useSession } from '@/stores/session';
import { NotificationBanner } from './NotificationBanner';

export function NotificationHost() {
  useScreenRequests();
  return useSession(({ account }) => account !== null) && <Announcer />;
}

function Announcer() {
  const { push } = useServices();
  const { message, dismiss } = useAnnouncements();
  useEffect(() => keepRegistered(push), [push]);
  if (!message) return null;
  return (
    <NotificationBanner
      message={message}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        requestScreen(message.route);
      }}
    />
  );
}
