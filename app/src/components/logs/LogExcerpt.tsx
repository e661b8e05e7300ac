import type { LogEntry } from '@pomona/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { LogRow } from './LogRow';

interface Props {
  lines: LogEntry[];
  rowsPerLine?: number;
  whenEmpty: string;
  /** Follows the lines, inside the card. */
  children?: ReactNode;
}

export function LogExcerpt({ lines, rowsPerLine, whenEmpty, children }: Props) {
  if (lines.length === 0) {
    return (
      <Card>
        <Text tone="inkSoft">{whenEmpty}</Text>
      </Card>
    );
  }
  return (
    <Card flush>
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <LogRow key={index} line={line} maxRows={rowsPerLine} />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: space.sm } });
