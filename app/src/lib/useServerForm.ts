import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod/mini';
import { ApiError } from '@/services/api';
import { haptics } from './haptics';
import { signalFailure } from './signalFailure';

export interface ServerFormOptions<Typed extends FieldValues, Checked extends FieldValues> {
  /** The schema that the server checks the request with. */
  schema: z.ZodMiniType<Checked, Typed>;
  initial: NoInfer<Typed>;
  send: (values: NoInfer<Checked>) => Promise<unknown>;
}

/** A form that is checked, then sent. A refusal appears beside the field that the server blames. */
export function useServerForm<Typed extends FieldValues, Checked extends FieldValues>({
  schema,
  initial,
  send,
}: ServerFormOptions<Typed, Checked>) {
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    values: initial,
  });
  // `form.formState` is replaced in place, which the React Compiler would not notice.
  const formState = useFormState({ control: form.control });

  function refuse(error: Error) {
    signalFailure(error);
    const field = error instanceof ApiError ? error.field : undefined;
    const place = field && field in initial ? (field as Path<Typed>) : 'root';
    form.setError(place, { message: error.message }, { shouldFocus: true });
  }

  function submit() {
    if (formState.isSubmitting) return;
    void form.handleSubmit((values) => send(values).catch(refuse), haptics.failure)();
  }

  return {
    ...form,
    submit,
    refuse,
    busy: formState.isSubmitting,
    edited: formState.isDirty,
    error: formState.errors.root?.message,
  };
}

export type ServerForm<Typed extends FieldValues, Checked extends FieldValues> = ReturnType<
  typeof useServerForm<Typed, Checked>
>;
