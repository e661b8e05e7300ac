import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * Every FlashList's `CellRendererComponent`. A browser reports a cell's size a moment after
 * measuring it, and FlashList throws if the list has meanwhile become too short for that cell.
 */
export function ListCell({ onLayout, ...cell }: ComponentProps<typeof View>) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => report.current?.(event)} />;
}
