import { Tabs } from 'expo-router/js-tabs';
import { destinations } from './destinations';
import { TabBar } from './TabBar';
import { useRail } from './useRail';

export function TabShell() {
  const rail = useRail();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} rail={rail} />}
    >
      {destinations.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
