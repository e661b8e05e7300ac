import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { readJsonFile, writeJsonFile } from '../system/jsonFile';

export const HOW_TO_PAIR =
  'In the app, open Fleet and tap +, then run: node pomona-agent.mjs pair <server address> <code>';
export const UNPAIRED = 'This Mac was unpaired from its account.';
export const COPIED_FOLDER =
  'This folder was copied from another Mac, so this one must pair itself.';

const credentialsFile = z.object({
  serverUrl: z.url(),
  machineId: z.string(),
  token: z.string(),
  hardwareId: z.string(),
  /** The folder that they were first saved in. */
  pairedIn: z.optional(z.string()),
});
export type Credentials = z.output<typeof credentialsFile>;

export const credentialsPath = (home: string) => join(home, 'credentials.json');

export const saveCredentials = (home: string, credentials: Credentials) =>
  writeJsonFile(credentialsPath(home), { ...credentials, pairedIn: resolve(home) });

const readCredentials = (home: string) => readJsonFile(credentialsFile, credentialsPath(home));

/** Compares the files, because symlinks and letter case give one folder many paths. */
function isCopyOf(original: string, home: string, token: string) {
  if (readCredentials(original)?.token !== token) return false;
  const theirs = statSync(credentialsPath(original));
  const ours = statSync(credentialsPath(home));
  return theirs.dev !== ours.dev || theirs.ino !== ours.ino;
}

/** Throws, saying what to do, unless this very hardware paired from this folder. */
export function loadCredentials(home: string, hardwareId: string): Credentials {
  const credentials = readCredentials(home);
  if (!credentials) throw new Error(`This Mac is not paired in ${home}. ${HOW_TO_PAIR}`);
  if (credentials.hardwareId !== hardwareId) throw new Error(`${COPIED_FOLDER} ${HOW_TO_PAIR}`);
  const { pairedIn = home, token } = credentials;
  // Each copy keeps a journal of its own, so both could run the same command.
  if (isCopyOf(pairedIn, home, token)) {
    throw new Error(
      `This folder is a copy of ${pairedIn}. Run the agent there, or delete ${credentialsPath(pairedIn)} to use this one.`,
    );
  }
  return credentials;
}
