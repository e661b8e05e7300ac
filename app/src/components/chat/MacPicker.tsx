import type { Machine } from '@pomona/protocol';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { MachineBadge } from '@/components/fleet/MachineBadge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { byName } from '@/fleet/byName';
import { MACHINE_LOOKS } from '@/fleet/looks';
import { useMachines } from '@/fleet/queries';
import { haptics } from '@/lib/haptics';
import { useOnline } from '@/stores/connection';
import { radius, size, space } from '@/theme';

/** A longer fleet is searched rather than scrolled. */
const LISTED = 8;

interface Props {
  chosen: Machine | undefined;
  onChoose: (machineId: string) => void;
}

export function MacPicker({ chosen, onChoose }: Props) {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={chosen ? `Asking ${chosen.name}, ${chosen.state}. Change Mac` : 'Choose a Mac'}
        style={styles.picker}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <View style={styles.name}>
          {chosen ? (
            <Badge
              {...MACHINE_LOOKS[chosen.state]}
              {...(!online && { tone: 'inkSoft' })}
              label={chosen.name}
            />
          ) : (
            <Badge label="Choose a Mac" tone="brand" icon="desktop-outline" />
          )}
        </View>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <Sheet open={open} title="Ask which Mac?" onClose={() => setOpen(false)}>
        <Choices
          chosen={chosen}
          onChoose={(machineId) => {
            haptics.select();
            onChoose(machineId);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function Choices({ chosen, onChoose }: Props) {
  const machines = useMachines().data ?? [];
  const [search, setSearch] = useState('');
  const found = machines
    .filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()))
    .sort(byName);
  return (
    <>
      {machines.length > LISTED && (
        <SearchField placeholder="Search Macs" value={search} onChangeText={setSearch} />
      )}
      {found.length === 0 ? (
        <Text tone="inkSoft">No Mac to show.</Text>
      ) : (
        <RowGroup>
          {found.slice(0, LISTED).map((machine) => (
            <Row
              key={machine.id}
              role="radio"
              aria-checked={machine.id === chosen?.id}
              leading={
                <Icon
                  size={22}
                  name={machine.id === chosen?.id ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={machine.id === chosen?.id ? 'brand' : 'inkFaint'}
                />
              }
              title={machine.name}
              subtitle={machine.state === 'online' ? 'Live answers' : 'Cached status'}
              aside={<MachineBadge machine={machine} />}
              chevron={false}
              onPress={() => onChoose(machine.id)}
            />
          ))}
        </RowGroup>
      )}
      {found.length > LISTED && (
        <Text tone="inkSoft">{`Search to find the other ${found.length - LISTED}.`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  name: { flexShrink: 1 },
});
