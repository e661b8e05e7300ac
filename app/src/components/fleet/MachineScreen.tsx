import { accessTo, type Machine } from '@pomona/protocol';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { RecentActivity } from '@/components/activity/RecentActivity';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ActionBar } from '@/components/commands/ActionBar';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { lastSeenOf } from '@/fleet/looks';
import { useMachine, useMachineDetail } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { refresh } from '@/services/refresh';
import { useUser } from '@/stores/session';
import { MachineBadge } from './MachineBadge';
import { MachineNotices } from './MachineNotices';
import { MachineSections } from './MachineSections';
import { MachineVitals } from './MachineVitals';
import { OfflineBanner } from './OfflineBanner';

/** Opens at once on the fleet's own record; only the lower sections wait for the server. */
export function MachineScreen({ id }: { id: string }) {
  const machine = useMachine(id);
  const detail = useMachineDetail(id);
  const user = useUser();
  // The top of the screen answers the tap, and the chart and lists follow a frame later.
  const settled = useDeferredValue(true, false);
  return (
    <Screen
      title={machine?.name ?? 'Mac'}
      subtitle={machine && <ModelAndPresence machine={machine} />}
      accessory={machine && <MachineBadge machine={machine} />}
      back={{ label: 'Fleet', href: '/' }}
      onRefresh={refresh}
    >
      {!machine && <QueryFallback query={detail} subject="Mac" />}
      {machine && (
        <>
          <OfflineBanner />
          <ActionBar
            machineId={id}
            actions={[
              { kind: 'wake', label: 'Wake', icon: 'sunny', variant: 'primary' },
              { kind: 'restart_machine', label: 'Restart Mac', icon: 'power', variant: 'danger' },
            ]}
          >
            <Button
              icon="terminal-outline"
              label="Open logs"
              onPress={() => router.navigate(`/machines/${id}/logs`)}
            />
          </ActionBar>
          <MachineNotices machine={machine} />
          {machine.hasReported && <MachineVitals machine={machine} />}
          {settled && machine.hasReported && (
            <>
              {detail.data ? (
                <MachineSections machine={detail.data} />
              ) : (
                <SectionFallback query={detail} />
              )}
              {detail.data && <RecentActivity scope={{ machineId: id }} />}
            </>
          )}
          {settled && accessTo(user, machine) === 'own' && (
            <Card flush>
              <Row
                icon="options-outline"
                title="Manage this Mac"
                subtitle="Its name, its relay, and unpairing"
                onPress={() => router.navigate(`/machines/${id}/settings`)}
              />
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}

function ModelAndPresence({ machine }: { machine: Machine }) {
  const seen = useTicking((now) => lastSeenOf(machine, now));
  return machine.model ? `${machine.model} · ${seen.toLowerCase()}` : seen;
}
