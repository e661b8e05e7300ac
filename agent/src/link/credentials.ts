import { join } from 'node:path';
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
});
export type Credentials = z.output<typeof credentialsFile>;

export const credentialsPath = (home: string) => join(home, 'credentials.json');

export const saveCredentials = (home: string, credentials: Credentials) =>
  writeJsonFile(credentialsPath(home), credentials);

/** Throws, saying what to do, unless this very hardware paired from this folder. */
export function loadCredentials(home: string, hardwareId: string): Credentials {
  const credentials = readJsonFile(credentialsFile, credentialsPath(home));
  if (!credentials) throw new Error(`This Mac is not paired in ${home}. ${HOW_TO_PAIR}`);
  if (credentials.hardwareId !== hardwareId) throw new Error(`${COPIED_FOLDER} ${HOW_TO_PAIR}`);
  return credentials;
}
