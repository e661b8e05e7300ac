import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Card } from './Card';

export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((c) => ({
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: c.rule },
}));
