import { SECOND } from '@pomona/protocol';
import { isRefusal } from '@/services/api';
import { rejectCommand } from './queries';

const RETRY_AFTER = 2 * SECOND;

/**
 * Cancels a proposal, trying until the server answers. Unlike a confirm, a cancel does no harm by
 * landing late. Resolves to false if the command was past cancelling.
 */
export async function withdraw(id: string): Promise<boolean> {
  for (;;) {
    try {
      await rejectCommand(id);
      return true;
    } catch (error) {
      if (isRefusal(error)) return false;
      await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER));
    }
  }
}
