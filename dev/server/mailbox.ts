import type { Mailer } from '@pomona/server/mail/mailer';

export const terminalMailbox: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
  },
};
