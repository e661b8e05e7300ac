import type { Machine } from '@pomona/protocol';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MACHINE_LOOKS } from '@/fleet/looks';
import { updateMachine, useOwnMachines } from '@/fleet/ownMachines';
import { useSheetAction } from '@/lib/useSheetAction';

const AUTOMATIC = {
  value: null,
  title: 'Automatic',
  subtitle: 'Any online Mac on the same network',
};

function describeNetwork(relay: Machine, target: Machine): string {
  if (!relay.network || !target.network) return 'network unknown';
  return relay.network.lanId === target.network.lanId
    ? 'on the same network'
    : 'seems to be on another network';
}

export function RelayRow({ machine }: { machine: Machine }) {
  const others = useOwnMachines().data?.filter(({ id }) => id !== machine.id) ?? [];
  const pinned = others.find(({ id }) => id === machine.pinnedRelayId);
  const { opens, sheet, action } = useSheetAction((pinnedRelayId: string | null) =>
    updateMachine(machine.id, { pinnedRelayId }),
  );
  return (
    <>
      <Row
        icon="radio-outline"
        title="Relay"
        subtitle={pinned?.name ?? AUTOMATIC.title}
        {...opens}
      />
      <Sheet title="Choose a relay" {...sheet}>
        <Text tone="inkSoft">
          The relay sends the packet that wakes {machine.name}, so it must be awake itself.
        </Text>
        {action.error && <Notice tone="bad">{action.error.message}</Notice>}
        <Choices
          label="Relay"
          options={[
            AUTOMATIC,
            ...others.map((relay) => ({
              value: relay.id,
              title: relay.name,
              subtitle: `${MACHINE_LOOKS[relay.state].label} · ${describeNetwork(relay, machine)}`,
            })),
          ]}
          value={action.isPending ? action.variables : machine.pinnedRelayId}
          onChange={action.mutate}
        />
        <Button label="Cancel" onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
