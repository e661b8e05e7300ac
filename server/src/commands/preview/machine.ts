import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { sleepersRelyingOn } from '../../fleet/relays';
import { machines } from '../../fleet/tables';
import { projectsOf } from '../../projects/read';
import { comebackObstacles } from '../comeback';
import type { Instruction, Intent } from '../instruction';
import { effect, listed, preview, warning, type Preview } from './notes';

function stoppedProjects(names: string[]) {
  if (names.length === 0) return effect('projects', 'No projects are running.');
  const them = names.length === 1 ? 'it' : 'them';
  return effect('projects', `Stops ${listed(names)}, then starts ${them} again.`, names);
}

export async function previewRestart(ctx: Context, { machine }: Intent): Promise<Preview> {
  const [projects, sleepers] = await Promise.all([
    projectsOf(ctx, machine.id),
    sleepersRelyingOn(ctx, machine),
  ]);
  const running = projects.filter(({ state }) => state === 'running' || state === 'starting');
  const { name, restart, battery } = machine;
  const apps = restart?.openApps ?? [];
  const obstacles = comebackObstacles(machine);
  return preview('high', [
    obstacles.length === 0 &&
      effect(
        'login',
        `${name} should come back by itself: FileVault is off, and its agent starts at boot.`,
        [name],
      ),
    ...obstacles.map((obstacle) => warning(obstacle.topic, obstacle.warning, [name])),
    restart?.hostsServer &&
      warning(
        'server',
        `${name} hosts the Pomona server, so the app is offline until it is back.`,
        [name],
      ),
    battery?.onBattery &&
      warning('battery', `${name} is on battery, at ${Math.round(battery.pct)}%.`, [name]),
    stoppedProjects(running.map((project) => project.name)),
    apps.length > 0
      ? warning('apps', `Unsaved work in ${listed(apps)} will be lost.`, apps)
      : effect('apps', 'Open apps quit without asking, so unsaved work is lost.'),
    sleepers.length > 0 &&
      effect('relay', `${listed(sleepers)} can’t be woken until ${name} is back.`, sleepers),
  ]);
}

export async function previewWake(
  ctx: Context,
  { machine: { name, network, battery } }: Intent,
  { executorId }: Instruction,
): Promise<Preview> {
  const [relay] = await ctx.db.select().from(machines).where(eq(machines.id, executorId));
  return preview('low', [
    relay && effect('relay', `${relay.name} sends the wake packet to ${name}.`, [relay.name, name]),
    network &&
      relay?.network &&
      relay.network.lanId !== network.lanId &&
      warning('relay', `${relay.name} seems to be on another network.`, [relay.name]),
    network?.wakeOnLan === false &&
      warning(
        'network',
        `“Wake for network access” is off on ${name}, so it is unlikely to wake.`,
        [name],
      ),
    battery?.onBattery &&
      warning('battery', `${name} was on battery. A laptop wakes only when it is plugged in.`, [
        name,
      ]),
    network?.wifi &&
      warning('network', `${name} is on Wi-Fi, where waking is less dependable than on Ethernet.`, [
        name,
      ]),
  ]);
}

export async function previewUnpair(ctx: Context, { machine }: Intent): Promise<Preview> {
  const sleepers = await sleepersRelyingOn(ctx, machine);
  const { name } = machine;
  return preview('high', [
    warning('login', `To pair ${name} again, you need a terminal on it.`, [name]),
    machine.inFlight.length > 0 &&
      warning('process', 'An action is running on it. You won’t learn how that ends.'),
    sleepers.length > 0 &&
      warning('relay', `No other awake Mac can wake ${listed(sleepers)}.`, sleepers),
    effect('data', `Removes ${name} from every phone, with its alerts, logs and chats.`, [name]),
    effect('projects', 'Its projects keep running.'),
  ]);
}
