import { once, setMaxListeners } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { AGENT_NAMESPACE, LIMITS, MINUTE, SECOND } from '@pomona/protocol';
import { Server as SocketServer } from 'socket.io';
import { areas } from './areas';
import { backgroundSettled, inBackground, type Context, type Services } from './context';
import { databaseOn } from './db/connection';
import { applyMigrations } from './db/migrate';
import { closeOwnLinks } from './fleet/links';
import { createApp } from './http/app';
import { startJobs } from './jobs';
import { meshGate } from './mesh/gate';
import { createTlsServer } from './mesh/tls';
import { serveAgents } from './realtime/agents';
import { joinCluster } from './realtime/cluster';
import { servePhones } from './realtime/phones';
import { listeningUrl, SettingsError } from './settings';

export interface ServerOptions extends Services {
  migrationsFolder?: string;
  /** Holds the browser build as `app/`, and the one-file agent. */
  buildFolder?: string;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  /** Finishes the work in hand. The pool stays open: it belongs to the caller. */
  close(): Promise<void>;
}

/** How long requests in progress get to finish at shutdown. */
const SHUTDOWN_GRACE = 2 * SECOND;

/** Room for a whole fleet to reconnect at once. */
const CONNECTION_BACKLOG = 8192;

/**
 * Longer than phones and proxies keep an idle connection, so that it is they who close it. Node's
 * 5 s would close it just as someone who has read a preview presses Confirm.
 */
const KEEP_ALIVE = 6 * MINUTE;

async function listen(services: Services): Promise<HttpServer> {
  const { tls, host, port } = services.settings;
  const http = tls ? await createTlsServer(services, tls) : createServer();
  http.keepAliveTimeout = KEEP_ALIVE;
  http.listen({ host, port, backlog: CONNECTION_BACKLOG });
  await once(http, 'listening').catch(({ message }: Error) => {
    throw new SettingsError(`Can’t listen (${message}). Check HOST and PORT.`);
  });
  return http;
}

export async function startServer({
  migrationsFolder = fileURLToPath(new URL('../drizzle', import.meta.url)),
  buildFolder,
  ...services
}: ServerOptions): Promise<RunningServer> {
  const { settings, pool } = services;
  await applyMigrations(settings.databaseUrl, migrationsFolder);

  const http = await listen(services);
  const url = listeningUrl(settings, (http.address() as AddressInfo).port);
  const io = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: LIMITS.eventBytes,
    cors: { origin: '*' },
  });
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const ctx: Context = {
    ...services,
    db: databaseOn(pool),
    publicUrl: settings.publicUrl ?? url,
    areas,
    phones: io.of('/'),
    agents: io.of(AGENT_NAMESPACE),
    closing: closing.signal,
    transaction: null,
  };

  const leaveCluster = settings.cluster ? joinCluster(ctx, io) : null;
  servePhones(ctx);
  serveAgents(ctx);
  // Socket.IO passes the requests that aren't its own to the listener that came before it.
  http.on('request', createApp(ctx, buildFolder));
  io.attach(http, {
    allowRequest(request, decide) {
      const refusal = meshGate(ctx)(request);
      decide(refusal?.message, !refusal);
    },
  });
  const stopJobs = startJobs(ctx);

  async function close() {
    closing.abort();
    stopJobs();
    // A Mac that fell asleep with its socket open never answers the goodbye.
    await Promise.race([io.close(), delay(SHUTDOWN_GRACE, null, { ref: false })]);
    http.closeAllConnections();
    await backgroundSettled(ctx);
    inBackground(ctx, closeOwnLinks);
    await backgroundSettled(ctx);
    await leaveCluster?.();
  }

  try {
    for (const area of areas) await area.start?.(ctx);
  } catch (error) {
    await close();
    throw error;
  }
  let closed: Promise<void> | undefined;
  return { url, ctx, close: () => (closed ??= close()) };
}
