// The real server, which sends itself SIGKILL at the moment named in its argument.
import { systemClock } from '@pomona/server/clock';
import { createPool } from '@pomona/server/db/connection';
import { startServer } from '@pomona/server/server';
import { readSettings } from '@pomona/server/settings';
import { pino } from 'pino';

const [migrationsFolder, fatalMoment] = process.argv.slice(2);

function reach(moment: string) {
  if (moment === fatalMoment) process.kill(process.pid, 'SIGKILL');
}

const settings = readSettings(process.env);
const { url, ctx } = await startServer({
  settings,
  migrationsFolder,
  pool: createPool(settings.databaseUrl, 4),
  clock: systemClock,
  logger: pino({ level: 'error' }),
  mailer: null,
  pushSender: null,
  chatModel: { reply: () => new Promise(() => reach('while the model thinks')) },
});

ctx.agents.on('connection', (socket) => {
  socket.onAnyOutgoing((event) => reach(`before it sends the ${event}`));
  socket.prependAny((_event, payload) => reach(`before it stores ${payload.status}`));
});
// Phones are told between the commit and the agent's acknowledgement.
ctx.phones.on('connection', (socket) => {
  socket.onAnyOutgoing((_event, payload) =>
    reach(`after it stores ${payload.status ?? payload.state}`),
  );
});
ctx.areas.unshift({
  reactions: {
    projectChanged: (_ctx, { project }) => reach(`between ${project.state} and its alert`),
  },
});

process.on('disconnect', () => process.exit());
process.send?.(url);
