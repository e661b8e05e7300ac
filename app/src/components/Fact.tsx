import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useCramped } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  children: ReactNode;
  mono?: boolean;
}

export function Fact({ label, children, mono }: Props) {
  const cramped = useCramped();
  return (
    <View accessible style={!cramped && styles.line}>
      <Text tone="inkSoft">{label}</Text>
      <Text mono={mono} style={!cramped && styles.value}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.lg },
  value: { flex: 1, textAlign: 'right' },
});
