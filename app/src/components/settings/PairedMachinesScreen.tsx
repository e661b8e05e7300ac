import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Row } from '@/components/Row';
import { machineIcon } from '@/fleet/looks';
import { useOwnMachines } from '@/fleet/ownMachines';
import { formatDate } from '@/lib/time';
import { useUser } from '@/stores/session';
import { PAIRED_MACHINES, SETTINGS } from './backTargets';

const pair = { label: 'Pair a Mac', onPress: () => router.push('/pair', { withAnchor: true }) };

export function PairedMachinesScreen() {
  const machines = useOwnMachines();
  const { role } = useUser();
  return (
    <ListScreen
      title={PAIRED_MACHINES.label}
      subtitle="The Macs on your own account"
      accessory={<IconButton icon="add" {...pair} />}
      back={SETTINGS}
      header={
        <>
          {machines.data && <OfflineBanner />}
          {role === 'member' && (
            <Notice tone="brand">Only the team’s owner manages the team’s Macs.</Notice>
          )}
        </>
      }
      data={machines.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card flush>
          <Row
            icon={machineIcon(item)}
            title={item.name}
            subtitle={`${item.model ?? 'Mac'} · paired ${formatDate(item.pairedAt)}`}
            onPress={() => router.push(`/settings/machines/${item.id}`)}
          />
        </Card>
      )}
      empty={
        machines.data ? (
          <EmptyState
            icon="desktop-outline"
            title="No Macs of your own yet"
            message="Pairing takes three commands in the Mac’s Terminal."
            action={{ ...pair, label: 'Show me how' }}
          />
        ) : (
          <QueryFallback query={machines} subject="list" />
        )
      }
    />
  );
}
