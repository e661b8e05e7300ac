import { create } from 'zustand';
import { wasPressed } from './attempts';
import { cachedCommand } from './queries';
import { withdraw } from './withdraw';

interface Review {
  commandId: string;
  /** A proposal made to fill the sheet ends with it. One from chat stays on its card. */
  proposedForSheet: boolean;
}

/** What the Confirm sheet shows. It is no part of any route, so no link can open it. */
export const useReview = create<{ review: Review | null }>(() => ({ review: null }));

export const isUnderReview = (commandId: string) =>
  useReview.getState().review?.commandId === commandId;

export function reviewCommand(commandId: string, { proposedForSheet = false } = {}) {
  closeReview();
  useReview.setState({ review: { commandId, proposedForSheet } });
}

export function closeReview() {
  const { review } = useReview.getState();
  if (!review) return;
  useReview.setState({ review: null });
  const { commandId, proposedForSheet } = review;
  const undecided = cachedCommand(commandId)?.status === 'proposed' && !wasPressed(commandId);
  if (proposedForSheet && undecided) void withdraw(commandId);
}
