import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useCramped, type Tone } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: ReactNode;
  tone?: Tone;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }) {
  const cramped = useCramped();
  return (
    <Card style={styles.strip}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible style={[styles.stat, cramped && styles.half]}>
          <Text variant="caption" tone="inkSoft">
            {label}
          </Text>
          <Text variant="figure" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingVertical: space.md,
  },
  stat: { flexGrow: 1, maxWidth: '100%' },
  half: { flexBasis: '45%' },
});
