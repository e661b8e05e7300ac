import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren } from 'react';

/**
 * Pauses its children while another screen covers theirs. A browser measures every row of a covered
 * list as empty, and the list would answer by drawing all of them to fill the space.
 */
export function WhileUncovered({ children }: PropsWithChildren) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
