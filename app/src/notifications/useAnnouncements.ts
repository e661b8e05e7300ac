import { alertPushMessage, wantsAlert, type PushMessage } from '@pomona/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { serverNow } from '@/lib/clock';
import { isForeground } from '@/services/foreground';
import { useServices } from '@/services/services';
import { listen } from '@/services/socket';
import { createNewsFilter, type Source } from './newsFilter';
import { readPayload } from './payload';
import { useRegistration } from './registration';
import { useNotificationSettings } from './useNotificationSettings';

/** Announces each new alert once: in the app while it is on screen, else through the system. */
export function useAnnouncements() {
  const { push } = useServices();
  const { prefs, permission, pushedByServer } = useNotificationSettings();
  const [news] = useState(createNewsFilter);
  const [message, setMessage] = useState<PushMessage | null>(null);

  const announce = useEffectEvent((incoming: PushMessage | undefined, source: Source) => {
    if (!incoming) return;
    if (isForeground() || source === 'push' || permission !== 'granted') {
      if (!news.isEcho(incoming, source, Date.now())) setMessage(incoming);
    } else if (!(pushedByServer && useRegistration.getState().direct)) {
      push.show(incoming).catch(() => setMessage(incoming));
    }
  });
  const isWanted = useEffectEvent((type: keyof typeof prefs) => wantsAlert(prefs, type));

  useEffect(() => push.onReceive((payload) => announce(readPayload(payload), 'push')), [push]);
  useEffect(() => {
    let connectedAt = serverNow();
    return listen({
      'server:time': (now) => (connectedAt = Date.parse(now)),
      'alert:new'(alert) {
        if (news.isNewlyRaised(alert, connectedAt) && isWanted(alert.type)) {
          announce(alertPushMessage(alert), 'socket');
        }
      },
    });
  }, [news]);

  return { message, dismiss: () => setMessage(null) };
}
