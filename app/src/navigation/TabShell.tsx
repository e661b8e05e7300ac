import { Tabs } from 'expo-router/js-tabs';
import { size } from '@/theme';
import { destinations } from './destinations';
import { TabBar } from './TabBar';
import { useRail } from './useRail';

export function TabShell() {
  const rail = useRail();
  return (
    <Tabs
      // `tabBarPosition` would move the screens in the page, and a browser then drops their scroll.
      screenOptions={{ headerShown: false, sceneStyle: { paddingLeft: rail ? size.rail : 0 } }}
      tabBar={(props) => <TabBar {...props} rail={rail} />}
    >
      {destinations.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
