import { TEST_PUSH_MESSAGE, type PushMessage } from '@pomona/protocol';
import type { SimulatedMac } from '../macs/simulatedMac';
import type { SampleFleet } from '../server/sampleFleet';

export interface Stage {
  fleet: SampleFleet;
  notify(message: PushMessage): void;
}

interface MacScenario {
  /** What follows the Mac's name. */
  detail?: string;
  about: string;
  play(mac: SimulatedMac, detail: string): Promise<unknown>;
}

function percent(typed: string): number {
  const value = Number.parseFloat(typed);
  if (value >= 0 && value <= 100) return value;
  throw new Error('Give a percentage from 0 to 100.');
}

const MAC_SCENARIOS = new Map<string, MacScenario>(
  Object.entries({
    silence: { about: 'stop its heartbeats', play: (mac) => mac.silence() },
    resume: { about: 'start them again', play: (mac) => mac.resume() },
    sleep: { about: 'put it to sleep', play: (mac) => mac.sleep() },
    wake: { about: 'wake it, as its keyboard would', play: (mac) => mac.wake() },
    crash: { detail: '<project>', about: 'crash a project', play: (mac, name) => mac.crash(name) },
    disk: {
      detail: '<percent>',
      about: 'fill or clear its disk',
      play: (mac, pct) => mac.setDisk(percent(pct)),
    },
  } satisfies Record<string, MacScenario>),
);

function usage(fleet: SampleFleet): string {
  const line = (words: string, about: string) => `  ${words.padEnd(24)}${about}`;
  return [
    'npm run scenario …',
    ...[...MAC_SCENARIOS].map(([name, { detail = '', about }]) =>
      line(`${name} <mac> ${detail}`, about),
    ),
    line('notify [route]', 'send a notification'),
    `Macs: ${[...fleet.keys()].join(', ')}. Part of a name will do.`,
  ].join('\n');
}

/** Throws an error that says how to ask, when the words name no scenario. */
export async function playScenario({ fleet, notify }: Stage, typed: string[]): Promise<unknown> {
  const [name = '', ...words] = typed.map((word) => word.trim().toLowerCase());
  if (name === 'notify') return notify({ ...TEST_PUSH_MESSAGE, route: typed[1] ?? '/alerts' });

  const scenario = MAC_SCENARIOS.get(name);
  const detail = scenario?.detail ? words.pop() : '';
  const wanted = words.join(' ');
  const [match, another] = [...fleet].filter(([macName]) => macName.toLowerCase().includes(wanted));
  if (!scenario || !match || another) throw new Error(usage(fleet));
  return scenario.play(match[1], detail ?? '');
}
