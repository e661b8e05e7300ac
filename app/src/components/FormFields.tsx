import { Controller, type FieldValues, type Path } from 'react-hook-form';
import type { ServerForm } from '@/lib/useServerForm';
import { Notice } from './Notice';
import { TextField, type TextFieldProps } from './TextField';

export type FieldSpec<Typed extends FieldValues> = TextFieldProps & { name: Path<Typed> };

interface Props<Typed extends FieldValues, Checked extends FieldValues> {
  form: ServerForm<Typed, Checked>;
  fields: FieldSpec<NoInfer<Typed>>[];
}

/** The return key walks through the fields, and submits from the last. */
export function FormFields<Typed extends FieldValues, Checked extends FieldValues>({
  form,
  fields,
}: Props<Typed, Checked>) {
  return (
    <>
      {fields.map(({ name, ...input }, index) => {
        const next = fields[index + 1];
        return (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                enterKeyHint={next ? 'next' : 'go'}
                submitBehavior="submit"
                onSubmitEditing={() => (next ? form.setFocus(next.name) : form.submit())}
                {...input}
              />
            )}
          />
        );
      })}
      {form.error ? <Notice tone="bad">{form.error}</Notice> : null}
    </>
  );
}
