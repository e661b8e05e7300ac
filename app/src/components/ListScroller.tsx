import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

/**
 * A browser reports a scroll once more, a moment after it ends. If a screen has covered the list by
 * then, that report says "at the top", and the list would drop the rows that the user returns to.
 */
export function ListScroller({ onScroll, ...scroller }: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      {...scroller}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}
