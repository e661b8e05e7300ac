import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { smtpMailer } from '@pomona/server/mail/mailer';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, and the production mailer pointed at it. */
export async function startSmtpServer() {
  const received: { to: string[]; mail: ParsedMail }[] = [];
  const state = { refusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_address, _session, done) => done(state.refusing ? new Error('Try later') : null),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        received.push({ to, mail });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return Object.assign(state, {
    mailer: smtpMailer({
      smtpUrl: `smtp://pomona:p%40ss%2Fword@127.0.0.1:${port}`,
      from: 'Pomona <pomona@example.com>',
    }),
    /** Oldest first, each with the code and the link that its text holds. */
    mailsTo: (email: string) =>
      received
        .filter(({ to }) => to.includes(email))
        .map(({ mail }) => ({
          ...mail,
          code: /^Code: (.+)$/m.exec(mail.text ?? '')?.[1] ?? '',
          link: /^http\S+$/m.exec(mail.text ?? '')?.[0] ?? '',
        })),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}
