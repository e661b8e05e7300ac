import { RECOVERY_COMMAND } from '@pomona/protocol';
import { inBackground, type Context } from '../context';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { sendLetter } from '../mail/send';
import { replacePassword } from './changePassword';
import { issueCode, spendCode } from './codes';
import { codeLetter, type MailedPurpose } from './letters';
import { openSession } from './sessions';
import { limitFailures, limitMails } from './throttle';
import { userByEmail } from './users';

const WITHOUT_MAIL: Record<MailedPurpose, string> = {
  sign_in: 'Sign-in links are unavailable, because this server sends no email.',
  recovery: `This server sends no email. Its owner can get you a code with “${RECOVERY_COMMAND} <email>”.`,
};

interface CodeRequest {
  body: { email: string };
  address: string;
}

export const mailCode =
  (purpose: MailedPurpose) =>
  async (ctx: Context, { body: { email }, address }: CodeRequest) => {
    if (!ctx.mailer) throw new Refusal('not_possible', WITHOUT_MAIL[purpose]);
    await limitMails(ctx, email, address);
    // The reply doesn't wait, so that neither it nor its timing tells who has an account.
    inBackground(ctx, async (ctx) => {
      const user = await userByEmail(ctx, email);
      if (!user) return;
      const code = await issueCode(ctx, purpose, user.id);
      await sendLetter(ctx, email, codeLetter(ctx.publicUrl, purpose, { email, code }));
    });
  };

interface Redemption {
  body: { email: string; code: string; deviceName?: string; password?: string };
  address: string;
}

/** Signs in with a code. A recovery also brings the new password. */
export const redeemCode =
  (purpose: MailedPurpose) =>
  async (ctx: Context, { body: { email, code, deviceName, password }, address }: Redemption) => {
    const signedIn = await limitFailures(ctx, { scope: 'mailedCode', email, address }, () =>
      inTransaction(ctx, async (ctx) => {
        const user = await userByEmail(ctx, email);
        // Runs for an unknown address too, to take as long.
        const spent = await spendCode(ctx, purpose, user?.id ?? null, code);
        if (!user || !spent) return null;
        if (password) await replacePassword(ctx, user.id, password);
        return openSession(ctx, user.id, deviceName);
      }),
    );
    if (signedIn) return signedIn;
    throw new Refusal('wrong_code', 'That code is wrong, used or expired.', 'code');
  };
