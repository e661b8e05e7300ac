import { setTimeout } from 'node:timers/promises';
import { DAY, SECOND } from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import { hashCode, randomCode } from '../accounts/secrets';
import { users } from '../accounts/tables';
import { limitMails } from '../accounts/throttle';
import { shifted } from '../clock';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { sendLetter } from '../mail/send';
import { formLink } from '../web/links';
import { announceUser } from './changes';
import { findMembers } from './detail';
import { openInvitations, toInvitation } from './invitations';
import { ensureTeam, refuseMembers } from './membership';
import { invitations, memberships } from './tables';

const LIFETIME_DAYS = 7;
const MOST_OPEN = 100;

/** The reply is the only sight of the code, so it must not be lost to a slow mail server. */
const MAIL_PATIENCE = 5 * SECOND;

/** Inviting an address again replaces its invitation. */
async function makeRoomFor(ctx: Context, teamId: string, email: string) {
  const [member] = await findMembers(
    ctx,
    and(eq(memberships.teamId, teamId), eq(users.email, email)),
  );
  if (member) {
    throw new Refusal('not_possible', `${member.displayName} is already in the team.`, 'email');
  }
  await ctx.db
    .delete(invitations)
    .where(and(eq(invitations.teamId, teamId), eq(invitations.email, email)));
}

async function storeInvitation(ctx: Context, teamId: string, code: string, email?: string) {
  if (email) await makeRoomFor(ctx, teamId, email);
  if ((await openInvitations(ctx, teamId)).length >= MOST_OPEN) {
    throw new Refusal(
      'too_many',
      `A team can have ${MOST_OPEN} open invitations. Withdraw one first.`,
    );
  }
  const expiresAt = shifted(ctx.clock.now(), LIFETIME_DAYS * DAY);
  return onlyRow(
    await ctx.db
      .insert(invitations)
      .values({ teamId, email, codeHash: hashCode(code), expiresAt })
      .returning(),
  );
}

function mailInvitation(ctx: Context, inviter: string, email: string, code: string) {
  const sending = sendLetter(ctx, email, {
    subject: `${inviter} invited you to their team on Pomona`,
    paragraphs: [
      `Pomona shows the team’s Macs, projects, logs and alerts on your phone. You start with read-only access, and ${inviter} chooses which Macs you may operate.`,
      'Create your account with the link below. If you already have one on this server, open Settings › Team › Join a team and enter the code.',
    ],
    code,
    link: {
      label: 'Create your account',
      url: formLink(ctx.publicUrl, 'register', { email, code }),
    },
    footnote: `It works once, for ${email}, within ${LIFETIME_DAYS} days. The server is ${ctx.publicUrl} and answers only on the team’s private network.`,
  });
  return Promise.race([sending, setTimeout(MAIL_PATIENCE, false, { ref: false })]);
}

export const invite: RouteHandler<'POST /team/invitations'> = async (
  ctx,
  { caller: { viewer }, body: { email }, address },
) => {
  refuseMembers(viewer);
  if (email && ctx.mailer) await limitMails(ctx, email, address);
  const code = randomCode(3);
  const invitation = await inTransaction(ctx, async (ctx) => {
    const team = await ensureTeam(ctx, viewer);
    return storeInvitation(ctx, team.id, code, email);
  });
  await announceUser(ctx, viewer.id);
  const mailed = email ? await mailInvitation(ctx, viewer.displayName, email, code) : false;
  return { ...toInvitation(invitation), code, mailed };
};
