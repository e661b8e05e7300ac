import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { useRail } from '@/navigation/useRail';
import { size, usePalette } from '@/theme';
import { CompactBar } from './CompactBar';
import { LargeTitle } from './LargeTitle';
import { ScreenFrame, type ScreenHeading } from './ScreenFrame';

export interface CollapsingProps extends ScreenHeading {
  onRefresh?: () => Promise<unknown>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'refreshControl' | 'keyboardShouldPersistTaps'
>;

interface Props extends CollapsingProps {
  /** Draws the scroller, which must begin with the large title. */
  children: (largeTitle: ReactElement, scrollProps: ScrollProps) => ReactNode;
}

/** Hands a large title over to a compact bar as it scrolls away, whatever does the scrolling. */
export function CollapsingFrame({ children, onRefresh, ...heading }: Props) {
  const palette = usePalette();
  const rail = useRail();
  const progress = useSharedValue(0);
  const [collapsed, setCollapsed] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  const scrollProps: ScrollProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      const fraction = clamp(nativeEvent.contentOffset.y / size.target, 0, 1);
      progress.set(fraction);
      setCollapsed(fraction > 0.4);
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={palette.inkSoft}
        colors={[palette.brand]}
        progressBackgroundColor={palette.well}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
      />
    ),
  };

  return (
    <ScreenFrame title={heading.title} reachesBottom={rail}>
      <View style={styles.fill}>
        <CompactBar title={heading.title} back={heading.back} collapsed={collapsed} />
        {children(<LargeTitle {...heading} progress={progress} />, scrollProps)}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
