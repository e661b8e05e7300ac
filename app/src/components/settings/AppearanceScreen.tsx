import { Choices } from '@/components/Choices';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { chooseAppearance, useAppearanceStore } from '@/stores/appearance';
import { SETTINGS } from './backTargets';

export const appearanceOptions = [
  { value: 'system', icon: 'contrast-outline', title: 'System', subtitle: 'Follows the system' },
  { value: 'dark', icon: 'moon-outline', title: 'Dark', subtitle: 'Always dark' },
  { value: 'light', icon: 'sunny-outline', title: 'Light', subtitle: 'Always light' },
] as const;

export function AppearanceScreen() {
  const choice = useAppearanceStore((state) => state.choice);
  return (
    <Screen title="Appearance" subtitle="For this device only" back={SETTINGS}>
      <Choices
        label="Theme"
        options={appearanceOptions}
        value={choice}
        onChange={chooseAppearance}
      />
      <Text variant="caption" tone="inkSoft">
        Text size and Reduce Motion come from the system’s accessibility settings.
      </Text>
    </Screen>
  );
}
