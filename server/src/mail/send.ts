import type { Context } from '../context';
import { composeMail, type Letter } from './letter';

/** Whether the mail server accepted it. A failure is logged, without the mail's content. */
export async function sendLetter(ctx: Context, to: string, letter: Letter): Promise<boolean> {
  if (!ctx.mailer) return false;
  try {
    await ctx.mailer.send(composeMail(to, letter));
    return true;
  } catch (error) {
    ctx.logger.warn({ cause: String(error) }, 'The mail server did not take a mail');
    return false;
  }
}
