import { create } from 'zustand';

/** What became of a press on Confirm. */
export type Attempt =
  | { stage: 'sending' }
  | { stage: 'accepted' }
  | { stage: 'refused'; message: string }
  /** No reply came, so the confirm may or may not have landed. */
  | { stage: 'unanswered' }
  /** No reply came, and the cancel that followed got there first. */
  | { stage: 'withdrawn' };

/** By command id. It lives in memory only: a confirm is never picked up again later. */
export const useAttempts = create<Record<string, Attempt>>(() => ({}));

export const recordAttempt = (id: string, attempt: Attempt) =>
  useAttempts.setState({ [id]: attempt });

/** Whether Confirm was pressed for this command, and not turned down. */
export function wasPressed(id: string): boolean {
  const attempt = useAttempts.getState()[id];
  return attempt !== undefined && attempt.stage !== 'refused';
}
