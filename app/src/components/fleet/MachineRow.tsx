import type { Machine } from '@pomona/protocol';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Beside } from '@/components/Beside';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { diskToneOf, machineIcon, lastSeenOf, remarkOn } from '@/fleet/looks';
import { RUN_AGENT } from '@/fleet/pairing';
import { useMachine } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { formatPercent } from '@/lib/format';
import { formatAgo } from '@/lib/time';
import { size, space, useTextScale } from '@/theme';
import { MachineBadge } from './MachineBadge';

/** Under this many points of width, at the usual text size, the words need the icon's room. */
const ROOMY_FROM = 350;

/** Reads its own Mac from the cache, so that an event redraws this row and not the list. */
export const MachineRow = memo(function MachineRow({ id }: { id: string }) {
  const machine = useMachine(id);
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_FROM;
  if (!machine) return null;
  return (
    <Card style={styles.card} onPress={() => router.navigate(`/machines/${id}`)}>
      <View style={styles.top}>
        {roomy && (
          <IconTile
            icon={machineIcon(machine)}
            tone={machine.state === 'online' ? 'brand' : 'inkSoft'}
          />
        )}
        <Beside aside={<MachineBadge machine={machine} />} style={styles.words}>
          <Text variant="title">{machine.name}</Text>
          <Presence machine={machine} />
        </Beside>
      </View>
      <View style={[styles.figures, roomy && styles.indented]}>
        {machine.hasReported ? (
          <Figures machine={machine} />
        ) : (
          <Text variant="caption" tone="inkSoft">
            Next:{' '}
            <Text mono tone="ink">
              {RUN_AGENT}
            </Text>
          </Text>
        )}
      </View>
    </Card>
  );
});

function Presence({ machine }: { machine: Machine }) {
  const remark = remarkOn(machine);
  const seen = useTicking((now) =>
    remark ? ` · ${formatAgo(machine.lastSeenAt, now)}` : lastSeenOf(machine, now),
  );
  return (
    <Text variant="caption" tone="inkSoft">
      {remark && <Text tone={remark.tone}>{remark.label}</Text>}
      {seen}
    </Text>
  );
}

function Figures({ machine }: { machine: Machine }) {
  const { projectsRunning, projectsTotal, projectsCrashed, diskUsedPct } = machine;
  const diskTone = diskToneOf(diskUsedPct);
  return (
    <>
      <Text variant="caption" tone="inkSoft">
        <Text mono tone="ink">{`${projectsRunning}/${projectsTotal}`}</Text> running
        {projectsCrashed > 0 && (
          <>
            {' · '}
            <Text tone="bad">{`${projectsCrashed} crashed`}</Text>
          </>
        )}
      </Text>
      <View style={styles.disk}>
        <Text variant="caption" tone="inkSoft">
          Disk
        </Text>
        <Meter percent={diskUsedPct} tone={diskTone} style={styles.meter} />
        <Text variant="caption" mono tone={diskTone}>
          {formatPercent(diskUsedPct)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: 14 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  indented: { marginLeft: size.tile + space.md },
  disk: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { width: 56 },
});
