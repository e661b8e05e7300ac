import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  children: ReactNode;
  mono?: boolean;
}

export function Fact({ label, children, mono }: Props) {
  return (
    <View accessible style={styles.line}>
      <Text tone="inkSoft">{label}</Text>
      <Text mono={mono} style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.lg },
  value: { flex: 1, textAlign: 'right' },
});
