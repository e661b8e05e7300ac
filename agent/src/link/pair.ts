import { accessSync, constants, mkdirSync } from 'node:fs';
import { codeField, cutText, LIMITS, serverAddressField } from '@pomona/protocol';
import * as z from 'zod/mini';
import type { Host } from '../host';
import { loadCredentials, saveCredentials } from './credentials';
import { request } from './request';
import { askStanding } from './standing';

interface PairOptions {
  home: string;
  host: Pick<Host, 'identity'>;
  /** The address and the code, as they were typed. */
  serverUrl: string;
  code: string;
  /** By default, the computer's own name. */
  name?: string;
}

function readTyped(field: z.ZodMiniType<string>, typed: string) {
  const result = field.safeParse(typed);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return result.data;
}

/** The name under which this folder's agent is connected to the server, if it is. */
async function connectedName(home: string, serverUrl: string, hardwareId: string) {
  const present = loadCredentials(home, hardwareId);
  if (present.serverUrl !== serverUrl) return null;
  const { name, connected } = await askStanding(present);
  return connected ? name : null;
}

/** Trades a pairing code for this Mac's own token. */
export async function pair({ home, host, ...typed }: PairOptions) {
  const serverUrl = readTyped(serverAddressField, typed.serverUrl);
  const code = readTyped(codeField, typed.code);
  const { hardwareId, name: computerName } = await host.identity();
  const name = typed.name ?? cutText(computerName, LIMITS.machineName);

  // Pairing it again would leave its record behind, to alert as unreachable.
  const pairedAs = await connectedName(home, serverUrl, hardwareId).catch(() => null);
  if (pairedAs) {
    throw new Error(
      `This Mac is already paired and connected, as “${pairedAs}”. To start over, unpair it in the app first.`,
    );
  }

  // A code works once, so a folder that can't be written must fail before it is spent.
  mkdirSync(home, { recursive: true, mode: 0o700 });
  accessSync(home, constants.W_OK);

  const { machineId, token } = await request({
    url: new URL('/agent/pair', serverUrl),
    body: { code, name, hardwareId },
    reply: z.object({ machineId: z.string(), token: z.string() }),
  });
  saveCredentials(home, { serverUrl, machineId, token, hardwareId });
  return { machineId, name, serverUrl };
}
