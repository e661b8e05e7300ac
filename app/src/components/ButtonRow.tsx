import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** Buttons side by side. One whose label no longer fits moves to a line of its own. */
export function ButtonRow({ children }: { children: ReactNode }) {
  // Starting each cell near its even share keeps widths equal while still letting the row wrap.
  const minWidth = `${90 / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
