import { setTimeout as delay } from 'node:timers/promises';
import { startStandInServer, type StandInServer } from '../server/standInServer';
import { heading, launch, signIn, uninstall } from './phone';

/** Each test of a file that imports this has a server and a newly installed app of its own. */
export let server: StandInServer;

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(async () => {
  await uninstall();
  await server.close();
});

// The cache is saved at most once a second, and its last save would outlive the file.
afterAll(() => delay(1000));

export const commandStatuses = () => server.commands.all.map(({ status }) => status);

export async function openFleet() {
  launch(server.url);
  await signIn();
  await heading('Fleet');
}
