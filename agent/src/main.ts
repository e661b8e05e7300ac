import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { runProgram } from './cli/program';
import { createMacHost } from './macos/macHost';
import { createOtherHost } from './system/otherHost';

// launchd expands no `~`.
const folder = process.env.POMONA_HOME?.trim().replace(/^~(?=\/|$)/, homedir);

await runProgram({
  home: folder ? resolve(folder) : join(homedir(), '.pomona'),
  host: process.platform === 'darwin' ? createMacHost() : createOtherHost(),
});
