import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useOpenAlertCount } from '@/alerts/queries';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius, size, timing } from '@/theme';
import { ALERTS_ROUTE, destinations } from './destinations';
import { DestinationTab } from './DestinationTab';

const RAIL_STEP = 68;
const ACCENT = { length: 28, thickness: 3 };

/** Along the bottom, or as a rail down the side. An accent slides to the chosen tab. */
export function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }) {
  const styles = useStyles();
  const openAlerts = useOpenAlertCount();
  const { width } = useWindowDimensions();
  const step = rail ? RAIL_STEP : width / destinations.length;
  const offset = (state.index + 0.5) * step - ACCENT.length / 2;
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: rail ? 0 : withTiming(offset, timing.settle) },
      { translateY: rail ? withTiming(offset, timing.settle) : 0 },
    ],
  }));

  function choose(index: number) {
    const route = state.routes[index];
    if (!route) return;
    haptics.select();
    // On the tab already chosen, this event pops its stack or scrolls it to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      style={
        rail
          ? [styles.rail, { paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      <View role="tablist" aria-label="Sections" style={rail ? styles.railTabs : styles.barTabs}>
        {destinations.map((destination, index) => (
          <DestinationTab
            key={destination.route}
            destination={destination}
            count={destination.route === ALERTS_ROUTE ? openAlerts : 0}
            selected={index === state.index}
            onPress={() => choose(index)}
          />
        ))}
        <Animated.View
          style={[styles.accent, rail ? styles.railAccent : styles.barAccent, slide]}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  bar: { backgroundColor: c.panel, borderTopWidth: 1, borderColor: c.rule },
  barTabs: { height: size.tabBar, flexDirection: 'row' },
  barAccent: { top: -1, left: 0, width: ACCENT.length, height: ACCENT.thickness },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: c.panel,
    borderRightWidth: 1,
    borderColor: c.rule,
    justifyContent: 'center',
  },
  railTabs: { width: size.rail, height: RAIL_STEP * destinations.length },
  railAccent: { top: 0, right: -1, width: ACCENT.thickness, height: ACCENT.length },
  accent: { position: 'absolute', borderRadius: radius.pill, backgroundColor: c.brand },
}));
