import type { MachineDetail } from '@pomona/protocol';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { diskTrendOf } from '@/fleet/diskTrend';
import { diskToneOf } from '@/fleet/looks';
import { useTicking } from '@/lib/clock';
import { formatBytes, formatPercent } from '@/lib/format';
import { formatAgo, formatMoment } from '@/lib/time';
import { space } from '@/theme';
import { Sparkline } from './Sparkline';

export function DiskCard({ machine }: { machine: MachineDetail }) {
  const { diskHistory, diskUsedPct, diskFreeBytes, diskTotalBytes, lastSeenAt } = machine;
  const trend = diskTrendOf(diskHistory, { ts: lastSeenAt, diskUsedPct });
  const tone = diskToneOf(diskUsedPct);
  const used = formatPercent(diskUsedPct);
  const from = useTicking((now) => formatMoment(diskHistory[0]?.ts ?? lastSeenAt, now));
  const until = useTicking((now) => formatAgo(lastSeenAt, now));
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="figureLarge" tone={tone}>
          {used}
        </Text>
        <Text variant="caption" tone="inkSoft" style={styles.grow}>
          {diskFreeBytes !== null && diskTotalBytes !== null
            ? `${formatBytes(diskFreeBytes)} free of ${formatBytes(diskTotalBytes)}`
            : 'used'}
        </Text>
        <Text variant="caption" mono tone="inkSoft">
          {trend.change}
        </Text>
      </View>
      <Sparkline
        trend={trend}
        tone={tone ?? 'brand'}
        label={`Disk use over the last 24 hours, ending at ${used}`}
      />
      <View style={styles.line}>
        <Text variant="caption" tone="inkSoft" style={styles.grow}>
          {from}
        </Text>
        <Text variant="caption" tone="inkSoft">
          {until}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  grow: { flexGrow: 1 },
});
