import { LIMITS, updateMachineBody } from '@pomona/protocol';
import { useLocalSearchParams } from 'expo-router';
import { ActionBar } from '@/components/commands/ActionBar';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { FactCard } from '@/components/FactCard';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { updateMachine, useOwnMachines } from '@/fleet/ownMachines';
import { formatDate } from '@/lib/time';
import { PAIRED_MACHINES } from './backTargets';
import { MissingEntry } from './MissingEntry';
import { WakeSettings } from './WakeSettings';

const UNKNOWN = 'Not reported yet';

export function PairedMachineScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const machines = useOwnMachines();
  const machine = machines.data?.find((own) => own.id === id);
  if (!machine) return <MissingEntry title="Mac" query={machines} list={PAIRED_MACHINES} />;
  return (
    <Screen title={machine.name} subtitle={machine.model} back={PAIRED_MACHINES}>
      <OfflineBanner />
      <Card flush>
        <FormSheet
          opener={(opens) => (
            <Row
              icon="pencil-outline"
              title="Rename"
              subtitle="Changes its name in Pomona only"
              {...opens}
            />
          )}
          title="Rename this Mac"
          schema={updateMachineBody}
          initial={{ name: machine.name }}
          fields={[
            {
              name: 'name',
              label: 'Name',
              hint: `Up to ${LIMITS.machineName} characters.`,
              selectTextOnFocus: true,
            },
          ]}
          send={(body) => updateMachine(id, body)}
        />
      </Card>
      <WakeSettings machine={machine} />
      <Section title="Pairing">
        <FactCard>
          <Fact label="Paired">{formatDate(machine.pairedAt)}</Fact>
          <Fact label="System">{machine.osVersion || UNKNOWN}</Fact>
          <Fact label="Agent">{machine.agentVersion ?? UNKNOWN}</Fact>
        </FactCard>
      </Section>
      <ActionBar
        machineId={id}
        actions={[
          { kind: 'unpair_machine', label: 'Unpair', icon: 'unlink-outline', variant: 'danger' },
        ]}
      />
    </Screen>
  );
}
