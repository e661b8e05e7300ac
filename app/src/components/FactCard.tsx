import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';

export function FactCard({ children }: PropsWithChildren) {
  return <Card style={styles.facts}>{children}</Card>;
}

const styles = StyleSheet.create({ facts: { gap: space.md } });
