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

const gone = {
  icon: 'unlink-outline',
  title: 'Not paired with your account',
  message: 'An unpaired Mac keeps running its projects. You can pair it again at any time.',
} as const;

export function PairedMachineScreen({ list = PAIRED_MACHINES }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const machines = useOwnMachines();
  const machine = machines.data?.find((own) => own.id === id);
  if (!machine) return <MissingEntry title="Mac" query={machines} list={list} gone={gone} />;
  return (
    <Screen title={machine.name} subtitle={machine.model} back={list}>
      <OfflineBanner />
      <Card flush>
        <FormSheet
          opener={(opens) => (
            <Row
              icon="create-outline"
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
          <Fact label="Agent" mono={machine.agentVersion !== null}>
            {machine.agentVersion ?? UNKNOWN}
          </Fact>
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
