import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Rule } from './Rule';

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Rule style={styles.rule} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ rule: { marginHorizontal: space.lg } });
