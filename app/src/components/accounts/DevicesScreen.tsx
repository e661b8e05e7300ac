import type { Session } from '@pomona/protocol';
import { isBrowser } from '@/accounts/deviceName';
import { signOutDevice, useDevices } from '@/accounts/queries';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { OfflineNotices } from '@/components/settings/OfflineNotices';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { QuestionSheet } from '@/components/QuestionSheet';
import { Row } from '@/components/Row';
import { useTicking } from '@/lib/clock';
import { formatDate, formatMoment } from '@/lib/time';
import { refresh } from '@/services/refresh';

export function DevicesScreen() {
  const devices = useDevices();
  return (
    <ListScreen
      title="Signed-in devices"
      subtitle="Sign out any that you don’t recognise"
      back={{ label: 'Account', href: '/settings/account' }}
      onRefresh={refresh}
      header={devices.data && <OfflineNotices />}
      data={devices.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DeviceRow key={item.id} session={item} />}
      empty={<QueryFallback query={devices} subject="list" />}
    />
  );
}

function DeviceRow({ session }: { session: Session }) {
  const name = session.deviceName ?? 'Unnamed device';
  const lastUsed = useTicking((now) => formatMoment(session.lastUsedAt, now));
  const since = formatDate(session.createdAt);
  return (
    <Card flush>
      <Row
        icon={isBrowser(name) ? 'globe-outline' : 'phone-portrait-outline'}
        title={name}
        subtitle={session.current ? 'In use now' : `Last used ${lastUsed}`}
        aside={session.current && <Badge label="This device" tone="good" />}
        trailing={
          !session.current && (
            <QuestionSheet
              opener={(opens) => (
                <IconButton
                  variant="quiet"
                  icon="log-out-outline"
                  label={`Sign out ${name}`}
                  {...opens}
                />
              )}
              title={`Sign out ${name}?`}
              message={`It has been signed in since ${since}. It loses access at once, and gets no more notifications.`}
              verb="Sign out"
              act={() => signOutDevice(session.id)}
            />
          )
        }
      />
    </Card>
  );
}
