import { unwatchFile, watchFile } from 'node:fs';
import { SECOND, TIMING } from '@pomona/protocol';
import manifest from '../package.json' with { type: 'json' };
import { answerQuery } from './chat/answerQuery';
import { every, systemClock, waitAtMost, type Clock } from './clock';
import { openJournal } from './commands/journal';
import { createCommandRunner } from './commands/runner';
import { watchConfig } from './config/watchConfig';
import type { AgentContext, Note } from './context';
import { createReporter } from './fleet/reporter';
import { lockFolder } from './folderLock';
import type { Host } from './host';
import { credentialsPath, loadCredentials } from './link/credentials';
import { createLink } from './link/link';
import { createLogBook } from './logs/logBook';
import { createSleepWatch } from './power/sleepWatch';
import { startSupervisor } from './projects/supervisor';
import { messageOf } from './system/errors';

const LAST_WORDS_MS = SECOND;
const CREDENTIALS_POLL_MS = 2 * SECOND;

interface AgentOptions {
  home: string;
  host: Host;
  clock?: Clock;
  /** Also gets each line of the Mac's own log. */
  print?: Note;
}

export type Agent = Awaited<ReturnType<typeof startAgent>>;

/** Resolves once projects are looked after. The server may be reached later, or never. */
export async function startAgent({ home, host, clock = systemClock, print }: AgentOptions) {
  const identity = await host.identity();
  let credentials = loadCredentials(home, identity.hardwareId);
  const unlock = await lockFolder(home);
  const stopping = new AbortController();

  const note: Note = (level, text) => {
    logs.note(level, text);
    print?.(level, text);
  };
  const link = createLink({
    clock,
    note,
    credentials: () => (credentials = loadCredentials(home, identity.hardwareId)),
    greet: () => reporter.greet(),
    // What was read just after a boot or a wake may date from before the network was up.
    onConnect: () => reporter.forgetSlowFacts(),
    onDisconnect: () => logs.setWatched(false),
    handlers: {
      command: (command) => commands.receive(command),
      query: (query, reply) => void answerQuery(query, context).then(reply),
      'logs:watch': ({ watching }) => logs.setWatched(watching),
      'wake:pending': () =>
        void sleep.wakeFully().catch((error: unknown) => note('error', messageOf(error))),
    },
  });
  const logs = createLogBook(async (batch) => {
    const ack = await link.send('logs', batch);
    // A new project can print, and crash, before the server has heard of it. Those lines wait.
    return ack !== undefined && (ack.ok || ack.error.code !== 'not_found');
  });
  note('info', `Agent ${manifest.version} started on ${identity.osVersion}.`);

  const config = watchConfig(home);
  const supervisor = await startSupervisor({ home, bootId: identity.bootId, config, logs, clock });
  const context: AgentContext = {
    home,
    host,
    identity,
    clock,
    config,
    logs,
    supervisor,
    link,
    note,
    serverUrl: () => credentials.serverUrl,
    stopping: stopping.signal,
  };
  const reporter = createReporter(context, () => sleep.isAsleep());
  const commands = createCommandRunner({ ...context, reporter, journal: openJournal(home, note) });
  const sleep = createSleepWatch({
    host,
    clock,
    onChange(asleep) {
      // macOS does not wait for this, so it goes ahead of any report still being gathered.
      if (asleep) void reporter.sleep();
      note('info', asleep ? 'Going to sleep.' : 'Woke up.');
      void (asleep ? logs.flush() : reporter.refresh());
    },
    onResume: link.dial,
  });

  await sleep.start();
  supervisor.onChange(() => void reporter.projects());
  config.onChange(() => void reporter.refresh());
  const stopHeartbeats = every(clock, TIMING.heartbeat, () => void reporter.report());
  watchFile(credentialsPath(home), { interval: CREDENTIALS_POLL_MS }, link.dial);
  commands.recover();
  link.dial();

  return {
    supervisor,
    /** Reports the Mac's state now, with every fact read anew. */
    report: reporter.refresh,
    /** Projects keep running, for the next agent to adopt. */
    async stop() {
      if (stopping.signal.aborted) return;
      stopping.abort();
      stopHeartbeats();
      sleep.close();
      config.close();
      unwatchFile(credentialsPath(home), link.dial);
      note('info', 'Agent stopping.');
      await supervisor.close();
      await waitAtMost(clock, LAST_WORDS_MS, logs.flush());
      link.close();
      unlock();
    },
  };
}
