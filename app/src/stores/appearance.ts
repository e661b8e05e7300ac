import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/theme/palette';

export type AppearanceChoice = 'system' | Scheme;

export const useAppearanceStore = create(
  persist<{ choice: AppearanceChoice }>(() => ({ choice: 'system' }), {
    name: 'pomona.appearance',
    storage: createJSONStorage(() => AsyncStorage),
    // The root waits for `restoreAppearance`, so that the first frame is in the chosen theme.
    skipHydration: true,
  }),
);

export async function restoreAppearance(): Promise<void> {
  await useAppearanceStore.persist.rehydrate();
}

export function chooseAppearance(choice: AppearanceChoice): void {
  useAppearanceStore.setState({ choice });
}
