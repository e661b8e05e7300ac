import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { SectionLabel } from './SectionLabel';

export function Section({
  children,
  ...label
}: PropsWithChildren<ComponentProps<typeof SectionLabel>>) {
  return (
    <View style={styles.section}>
      <SectionLabel {...label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
