import { alertPushMessage, cutText } from '@pomona/protocol';
import type { Letter } from '../mail/letter';
import { sendLetter } from '../mail/send';
import { appLink } from '../web/links';
import { audienceOf, type Channel, type Notice } from './channel';

const SUBJECT_LENGTH = 150;

function alertLetter(publicUrl: string, notice: Notice): Letter {
  const { title, body, route } = alertPushMessage(notice);
  return {
    subject: cutText(`${title}: ${body}`, SUBJECT_LENGTH),
    paragraphs: [
      'This alert is critical. Open it to see the evidence and what you can do. Nothing changes on the Mac until you confirm it in Pomona.',
    ],
    link: { label: 'Open the alert', url: appLink(publicUrl, route) },
    footnote: 'You get critical alerts by email. Turn that off under Settings › Account.',
  };
}

export const mailChannel: Channel = {
  name: 'mail',
  isSetUp: (ctx) => ctx.mailer !== null,
  async recipients(ctx, notice) {
    if (notice.severity !== 'critical') return [];
    return (await audienceOf(ctx, notice))
      .filter(({ emailCriticalAlerts }) => emailCriticalAlerts)
      .map(({ id, email }) => ({
        userId: id,
        sessionId: null,
        notify: () => sendLetter(ctx, email, alertLetter(ctx.publicUrl, notice)),
      }));
  },
};
