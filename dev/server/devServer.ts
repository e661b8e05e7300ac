import { openAiChatModel } from '@pomona/server/chat/openAiChatModel';
import { systemClock } from '@pomona/server/clock';
import { createPool } from '@pomona/server/db/connection';
import { LOOPBACK_NETWORKS } from '@pomona/server/mesh/networks';
import type { PushSender } from '@pomona/server/notifications/pushSender';
import { startServer } from '@pomona/server/server';
import { readSettings } from '@pomona/server/settings';
import { pino } from 'pino';
import type { Lan } from '../lan';
import { PORTS } from '../ports';
import { scriptedChatModel } from './chatModel';
import { terminalMailbox } from './mailbox';
import { prepareServedFiles } from './servedFiles';

/** The real server with stand-ins for mail, push and, unless CHAT_URL is set, the chat model. */
export async function startDevServer(databaseUrl: string, pushSender: PushSender, lan: Lan | null) {
  const { CHAT_URL, CHAT_MODEL, CHAT_API_KEY } = process.env;
  const settings = readSettings({
    CHAT_URL,
    CHAT_MODEL,
    CHAT_API_KEY,
    DATABASE_URL: databaseUrl,
    PORT: String(PORTS.server),
    PUBLIC_URL: `http://localhost:${PORTS.server}`,
    SIGNUP: 'open',
    ...(lan && { HOST: '0.0.0.0', ALLOWED_NETWORKS: [...LOOPBACK_NETWORKS, lan.range].join() }),
  });
  return startServer({
    settings,
    pool: createPool(databaseUrl),
    clock: systemClock,
    logger: pino({ level: 'error' }),
    mailer: terminalMailbox,
    chatModel: settings.chat ? openAiChatModel(settings.chat) : scriptedChatModel,
    pushSender,
    buildFolder: await prepareServedFiles(),
  });
}
