import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { execa } from 'execa';
import { endProjects } from '../../dev/macs/simulatedMac';
import { createTestDatabase } from '../support/database';

const SETUP_LINK = /http\S+\/app\/sign-in\/register\S+/;

export const test = base.extend({
  /** The built server on an empty database. Gives the link that it prints for the first account. */
  async setupLink({}, use) {
    const database = await createTestDatabase();
    const env = { DATABASE_URL: database.url, PORT: '0' };
    const server = execa('node', ['dist/server.mjs'], { env, stderr: 'inherit' });
    let printed = '';
    server.stdout.on('data', (chunk) => (printed += chunk));
    while (!SETUP_LINK.test(printed)) await Promise.race([once(server.stdout, 'data'), server]);
    await use(new URL(SETUP_LINK.exec(printed)[0]));
    server.kill();
    await server.finally(database.drop);
  },

  /** A folder outside the checkout, and a way to run the agent that is downloaded to it. */
  async host({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'pomona release '));
    const home = join(folder, 'home');
    const started = [];
    function agent(...words) {
      const options = { cwd: folder, env: { POMONA_HOME: home }, reject: false };
      started.push(execa('node', ['pomona-agent.mjs', ...words], options));
      return started.at(-1);
    }
    await use({ folder, home, agent });
    started.forEach((program) => program.kill());
    await Promise.all(started);
    await endProjects(home);
    await rm(folder, { recursive: true });
  },
});
