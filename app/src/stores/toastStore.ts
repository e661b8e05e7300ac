import { create } from 'zustand';
import { haptics } from '@/lib/haptics';
import { speak } from '@/lib/speech';
import type { Tone } from '@/theme';

export const useToastStore = create<{ toast: { text: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(text: string, tone: Tone = 'good'): void {
  useToastStore.setState({ toast: { text, tone } });
  speak(text);
}

/** For a failed change that has no form or sheet to show its error in. */
export function showFailure(error: Error): void {
  haptics.failure();
  showToast(error.message, 'bad');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
