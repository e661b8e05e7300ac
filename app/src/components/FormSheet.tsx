import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServerForm, type ServerFormOptions } from '@/lib/useServerForm';
import type { Opens } from '@/lib/useSheetAction';
import { useOnline } from '@/stores/connection';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FormFields, type FieldSpec } from './FormFields';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<Typed extends FieldValues, Checked extends FieldValues> extends ServerFormOptions<
  Typed,
  Checked
> {
  opener: (opens: Opens) => ReactNode;
  title: string;
  message?: string;
  fields: [FieldSpec<NoInfer<Typed>>, ...FieldSpec<NoInfer<Typed>>[]];
  verb?: string;
  destructive?: boolean;
}

/** Closes once the server has accepted the form. A refusal keeps what was typed. */
export function FormSheet<Typed extends FieldValues, Checked extends FieldValues>(
  props: Props<Typed, Checked>,
) {
  const {
    opener,
    title,
    message,
    fields,
    verb = 'Save',
    destructive,
    schema,
    initial,
    send,
  } = props;
  const online = useOnline();
  // Back may be pressed once too often to drop the keyboard, so only Cancel discards a draft.
  const [stage, setStage] = useState<'closed' | 'open' | 'setAside'>('closed');
  const close = () => setStage('closed');
  const form = useServerForm({ schema, initial, send: (values) => send(values).then(close) });
  return (
    <>
      {opener({
        disabled: !online,
        onPress() {
          if (stage === 'closed') form.reset(initial);
          setStage('open');
        },
      })}
      <Sheet
        open={stage === 'open'}
        onClose={() => setStage(form.edited ? 'setAside' : 'closed')}
        onShown={() => form.edited || form.setFocus(fields[0].name)}
        locked={form.edited}
        title={title}
      >
        {message ? <Text tone="inkSoft">{message}</Text> : null}
        <FormFields form={form} fields={fields} />
        <ButtonRow>
          <Button label="Cancel" onPress={close} />
          <Button
            label={verb}
            variant={destructive ? 'destructive' : 'primary'}
            busy={form.busy}
            onPress={form.submit}
          />
        </ButtonRow>
      </Sheet>
    </>
  );
}
