import { SECOND } from '@pomona/protocol';
import { haptics } from '@/lib/haptics';
import { signalFailure } from '@/lib/signalFailure';
import { speak } from '@/lib/speech';
import { api, isRefusal } from '@/services/api';
import { isForeground } from '@/services/foreground';
import { reconnect } from '@/services/socket';
import { showToast } from '@/stores/toastStore';
import { recordAttempt, wasPressed } from './attempts';
import { storeCommand } from './queries';
import { isUnderReview } from './review';
import { withdraw } from './withdraw';
import { CONFIRM_WITHDRAWN } from './wording';

const REPLY_TIMEOUT = 6 * SECOND;

/**
 * The app's one way to make a Mac do something, and only the Confirm button calls it.
 * It is sent once, now: never queued, stored or repeated.
 */
export async function confirmCommand(id: string): Promise<void> {
  if (!isForeground() || wasPressed(id)) return;
  recordAttempt(id, { stage: 'sending' });
  haptics.confirm();
  try {
    const request = { params: { id }, timeout: REPLY_TIMEOUT };
    storeCommand(await api('POST /commands/:id/confirm', request));
    recordAttempt(id, { stage: 'accepted' });
  } catch (error) {
    if (!isRefusal(error)) return settleUnanswered(id);
    signalFailure(error);
    recordAttempt(id, { stage: 'refused', message: error.message });
  }
}

/** The confirm may still be on its way. A cancel races it, so that it can't land unwatched. */
async function settleUnanswered(id: string) {
  recordAttempt(id, { stage: 'unanswered' });
  // The socket may be as dead as the request. A new one reads the command again.
  reconnect();
  const withdrawn = await withdraw(id);
  recordAttempt(id, { stage: withdrawn ? 'withdrawn' : 'accepted' });
  if (!withdrawn) return;
  haptics.failure();
  if (isUnderReview(id)) speak(CONFIRM_WITHDRAWN);
  else showToast(CONFIRM_WITHDRAWN, 'warn');
}
