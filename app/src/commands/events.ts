import type { Command } from '@pomona/protocol';
import { haptics } from '@/lib/haptics';
import { speak } from '@/lib/speech';
import type { ServerHandlers } from '@/services/socket';
import { showToast } from '@/stores/toastStore';
import { wasPressed } from './attempts';
import { storeCommand } from './queries';
import { isUnderReview } from './review';
import { statusTitle } from './wording';

/** Whoever pressed Confirm learns how it ended, even with the sheet closed. */
function reportEnd(command: Command) {
  const succeeded = command.status === 'succeeded';
  if (!wasPressed(command.id) || !(succeeded || command.status === 'failed')) return;
  haptics[succeeded ? 'success' : 'failure']();
  if (isUnderReview(command.id)) speak(statusTitle(command));
  else showToast(statusTitle(command), succeeded ? 'good' : 'bad');
}

export const commandEvents: ServerHandlers = {
  'command:status'(command) {
    storeCommand(command);
    reportEnd(command);
  },
};
