import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import * as z from 'zod/mini';
import type { RestartFacts } from '@pomona/protocol';
import { parseJson } from '../system/jsonFile';
import { allowsRestartWithoutPassword, SHUTDOWN } from './sudoers';
import type { RunTool } from './tools';

const LAUNCHD_LABEL = 'app.pomona.agent';
export const LAUNCHD_FILE = `/Library/LaunchDaemons/${LAUNCHD_LABEL}.plist`;

const SUDO_ARGS = ['-n', ...SHUTDOWN];
export const RESTART_COMMAND_LINE = ['sudo', ...SUDO_ARGS].join(' ');

/** An app in an Applications folder, but not a helper inside one. */
const APP_EXECUTABLE =
  /^(?:(?!\.app\/).)*\/Applications\/(?:[^/.\n]+\/)?([^/\n]+)\.app\/Contents\/MacOS\/[^/\n]+$/gm;
const MAX_APPS = 100;

const launchdJobSchema = z.object({
  ProgramArguments: z.array(z.string()),
  RunAtLoad: z.optional(z.boolean()),
  KeepAlive: z.optional(z.unknown()),
});

const isLoaded = async (run: RunTool, label: string) =>
  (await run('/bin/launchctl', ['print', `system/${label}`])).outcome === 'succeeded';

/**
 * A running daemon proves little: its file may be gone, or a Node upgrade may have removed the
 * program that it names. So this checks what launchd will find at the next boot.
 */
async function readStartsAtBoot(run: RunTool) {
  const [loaded, file] = await Promise.all([
    isLoaded(run, LAUNCHD_LABEL),
    run('/usr/bin/plutil', ['-convert', 'json', '-o', '-', LAUNCHD_FILE]),
  ]);
  const job = parseJson(launchdJobSchema, file.stdout);
  if (!loaded || !job) return false;
  const paths = job.ProgramArguments.filter((argument) => isAbsolute(argument));
  return (job.RunAtLoad === true || job.KeepAlive === true) && paths.every(existsSync);
}

/** Anything but a plain "Off" counts as on, such as "Off, but will be enabled after the next restart". */
async function readFileVault(run: RunTool) {
  const { stdout } = await run('/usr/bin/fdesetup', ['status']);
  if (!stdout.includes('FileVault is O')) return undefined;
  return !/^FileVault is Off\.$/m.test(stdout) || stdout.includes('in progress');
}

async function readRunningPrograms(run: RunTool) {
  const { stdout } = await run('/bin/ps', ['-A', '-ww', '-o', 'comm=']);
  const apps = [...new Set([...stdout.matchAll(APP_EXECUTABLE)].flatMap(([, name]) => name ?? []))];
  return {
    openApps: apps.sort().slice(0, MAX_APPS),
    // Tailscale's app connects once someone logs in; its `tailscaled` daemon does so at boot.
    meshWaitsForLogin: apps.includes('Tailscale') && !/(^|\/)tailscaled$/m.test(stdout),
  };
}

async function mayRestart(run: RunTool) {
  // -k ignores a password that was typed a moment ago, which a later restart would not have.
  const { stdout } = await run('/usr/bin/sudo', ['-n', '-k', '-l']);
  return allowsRestartWithoutPassword(stdout);
}

export async function readRestartFacts(run: RunTool): Promise<RestartFacts> {
  const [permitted, fileVault, startsAtBoot, programs] = await Promise.all([
    mayRestart(run),
    readFileVault(run),
    readStartsAtBoot(run),
    readRunningPrograms(run),
  ]);
  const commandLine = RESTART_COMMAND_LINE;
  return { commandLine, permitted, fileVault, startsAtBoot, ...programs };
}

export async function orderRestart(run: RunTool) {
  const { outcome, problem } = await run('/usr/bin/sudo', SUDO_ARGS);
  // A shutdown that is under way kills the very process that asked for it, which is no refusal.
  if (outcome === 'failed') throw new Error(problem);
}
