import type { Command } from '@pomona/protocol';
import { useAttempts } from '@/commands/attempts';
import { useCommandObstacle } from '@/commands/obstacles';
import { closeReview } from '@/commands/review';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { useForeground } from '@/services/foreground';
import { ConfirmButton } from './ConfirmButton';
import { Obstacle } from './Obstacle';

interface Props {
  command: Command;
  /** Whether the sheet has finished sliding in. */
  shown: boolean;
}

/** Cancel and Confirm, and what stands in the way of the second. */
export function Decision({ command, shown }: Props) {
  const attempt = useAttempts((attempts) => attempts[command.id]);
  const foreground = useForeground();
  const sending = attempt?.stage === 'sending' || attempt?.stage === 'accepted';
  const present = useCommandObstacle(command);
  // A Mac can report being busy with this very command before the reply to Confirm is here.
  const obstacle = sending ? undefined : present;
  const readable = shown && foreground && obstacle === undefined;

  if (attempt?.stage === 'unanswered') {
    return (
      <>
        <Notice tone="warn" icon="cloud-offline">
          The server hasn’t answered, so this may or may not have started. As soon as it answers,
          Pomona cancels it if it hasn’t, and tells you which.
        </Notice>
        <Button label="Close" onPress={closeReview} />
      </>
    );
  }
  return (
    <>
      {obstacle !== undefined && <Obstacle reason={obstacle} />}
      {obstacle === undefined && attempt?.stage === 'refused' && (
        <Notice tone="bad">{attempt.message}</Notice>
      )}
      <ButtonRow>
        <Button label="Cancel" disabled={sending} onPress={closeReview} />
        <ConfirmButton command={command} readable={readable} busy={sending} hint={obstacle} />
      </ButtonRow>
    </>
  );
}
