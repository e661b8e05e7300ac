import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Tone } from '@/theme';

export const useToastStore = create<{ toast: { text: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(text: string, tone: Tone = 'good'): void {
  useToastStore.setState({ toast: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
