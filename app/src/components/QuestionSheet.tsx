import type { ReactNode } from 'react';
import { useSheetAction, type Opens } from '@/lib/useSheetAction';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  opener: (opens: Opens) => ReactNode;
  title: string;
  message: string;
  verb: string;
  act: () => Promise<unknown>;
  worksOffline?: boolean;
}

/** Asks before something that can't be undone. A change to a Mac goes through Confirm instead. */
export function QuestionSheet({ opener, title, message, verb, act, worksOffline }: Props) {
  const { opens, sheet, action } = useSheetAction(act);
  return (
    <>
      {opener({ ...opens, disabled: opens.disabled && !worksOffline })}
      <Sheet title={title} {...sheet}>
        <Text tone="inkSoft">{message}</Text>
        {action.error && <Notice tone="bad">{action.error.message}</Notice>}
        <ButtonRow>
          <Button label="Cancel" onPress={sheet.onClose} />
          <Button
            label={verb}
            variant="destructive"
            busy={action.isPending}
            onPress={action.mutate}
          />
        </ButtonRow>
      </Sheet>
    </>
  );
}
