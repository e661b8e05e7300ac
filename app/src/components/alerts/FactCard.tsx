import type { Timestamp } from '@pomona/protocol';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { useTicking } from '@/lib/clock';
import { formatMoment } from '@/lib/time';
import { space } from '@/theme';

export function FactCard({ children }: PropsWithChildren) {
  return <Card style={styles.facts}>{children}</Card>;
}

export function Moment({ label, time }: { label: string; time: Timestamp }) {
  const moment = useTicking((now) => formatMoment(time, now));
  return <Fact label={label}>{moment}</Fact>;
}

const styles = StyleSheet.create({ facts: { gap: space.sm } });
