import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '@/stores/connection';
import { signalFailure } from './signalFailure';

/** The props of the row or button that opens a sheet. */
export interface Opens {
  onPress: () => void;
  disabled: boolean;
}

/** The state of a sheet that makes one change: it closes on success and stays open on failure. */
export function useSheetAction<Input = void>(act: (input: Input) => Promise<unknown>) {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const onClose = () => setOpen(false);
  const action = useMutation({
    mutationFn: (input: Input) => act(input),
    onSuccess: onClose,
    onError: signalFailure,
  });
  const opens: Opens = {
    disabled: !online,
    onPress() {
      action.reset();
      setOpen(true);
    },
  };
  return { opens, sheet: { open, onClose }, action };
}
