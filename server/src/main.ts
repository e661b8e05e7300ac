import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { RECOVERY_COMMAND, SECOND } from '@pomona/protocol';
import { pino } from 'pino';
import { recoverByCommand } from './accounts/recoverCommand';
import { openAiChatModel } from './chat/openAiChatModel';
import { systemClock } from './clock';
import { createPool } from './db/connection';
import { smtpMailer } from './mail/mailer';
import { gatewayPushSender } from './notifications/pushSender';
import { startServer } from './server';
import { readSettings, SettingsError, type Settings } from './settings';

/** A dead connection can outlast any wait, and all that matters is already in the database. */
const SHUTDOWN_LIMIT = 5 * SECOND;

const besideThisFile = (name: string) => fileURLToPath(new URL(name, import.meta.url));

async function serve(settings: Settings) {
  const logger = pino();
  const pool = createPool(settings.databaseUrl);
  const server = await startServer({
    settings,
    pool,
    logger,
    clock: systemClock,
    mailer: settings.mail && smtpMailer(settings.mail),
    chatModel: settings.chat && openAiChatModel(settings.chat),
    pushSender:
      settings.pushGatewayUrl === null ? null : gatewayPushSender(settings.pushGatewayUrl),
    print: console.log,
    buildFolder: besideThisFile('.'),
    migrationsFolder: besideThisFile('drizzle'),
  });
  logger.info(`Listening on ${server.url}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('Shutting down');
  setTimeout(() => process.exit(), SHUTDOWN_LIMIT).unref();
  await server.close();
  await pool.end();
}

try {
  const [command, email] = process.argv.slice(2);
  if (command && command !== 'recover') {
    throw new SettingsError(`Run “npm start” to serve, or “${RECOVERY_COMMAND} <email>”.`);
  }
  const settings = readSettings(process.env);
  if (command) console.log(await recoverByCommand(settings, systemClock, email));
  else await serve(settings);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
