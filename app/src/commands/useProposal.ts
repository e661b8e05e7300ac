import type { RouteInput } from '@pomona/protocol';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { signalFailure } from '@/lib/signalFailure';
import { api } from '@/services/api';
import { addCommand } from './queries';
import { reviewCommand } from './review';
import { withdraw } from './withdraw';

/** Proposes a command and opens the Confirm sheet on it. Nothing runs yet. */
export function useProposal() {
  const onScreen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      onScreen.current = true;
      return () => void (onScreen.current = false);
    }, []),
  );

  return useMutation({
    mutationFn: (body: RouteInput<'POST /commands', 'body'>) => api('POST /commands', { body }),
    onSuccess(command) {
      // After a slow reply, the sheet must not spring up over a screen that didn't ask for it.
      if (!onScreen.current) return void withdraw(command.id);
      addCommand(command);
      reviewCommand(command.id, { proposedForSheet: true });
    },
    onError: signalFailure,
  });
}
