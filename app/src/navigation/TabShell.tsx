import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';
import { destinations } from './destinations';
import { TabBar } from './TabBar';

export function TabShell() {
  const { width, height } = useWindowDimensions();
  // A landscape phone is short of height, and a tablet has width to spare.
  const rail = width > height || width >= size.column + size.rail;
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
