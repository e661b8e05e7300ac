import { DAY, HOUR, type Battery, type NetworkFacts, type RestartFacts } from '@pomona/protocol';

export interface SampleProject {
  name: string;
  /** Which program of dev/macs/projects it runs. */
  program: 'api' | 'web' | 'worker';
  autostart: boolean;
}

export interface MacProfile {
  name: string;
  model: string;
  osVersion: string;
  uptimeMs: number;
  cpuPct: number;
  memoryPct: number;
  diskTotalBytes: number;
  diskUsedPct: number;
  battery?: Battery;
  restart: Omit<RestartFacts, 'commandLine'>;
  network: NetworkFacts;
  projects: SampleProject[];
  certificates: { name: string; daysLeft: number }[];
}

const running = (program: SampleProject['program'], name: string = program): SampleProject => ({
  name,
  program,
  autostart: true,
});
const stopped = (program: SampleProject['program'], name: string): SampleProject => ({
  ...running(program, name),
  autostart: false,
});

const HOME_LAN = { lanId: 'home', broadcast: '192.168.1.255', wakeOnLan: true };
const OFFICE_LAN = { lanId: 'office', broadcast: '10.0.7.255', wakeOnLan: true };
const COMES_BACK = { permitted: true, fileVault: false, startsAtBoot: true };

export const profiles = {
  studio: {
    name: 'Studio',
    model: 'Mac Studio',
    osVersion: 'macOS 15.6.1',
    uptimeMs: 12 * DAY + 4 * HOUR,
    cpuPct: 23,
    memoryPct: 61,
    diskTotalBytes: 494e9,
    diskUsedPct: 91,
    restart: { ...COMES_BACK, fileVault: true, openApps: ['Safari', 'Terminal', 'Xcode'] },
    network: { ...HOME_LAN, mac: '00:00:5e:00:53:01' },
    projects: [running('api'), running('web'), running('worker')],
    certificates: [],
  },
  officeMini: {
    name: 'Office Mini',
    model: 'Mac mini',
    osVersion: 'macOS 15.6.1',
    uptimeMs: 41 * DAY + 7 * HOUR,
    cpuPct: 11,
    memoryPct: 48,
    diskTotalBytes: 245e9,
    diskUsedPct: 62,
    restart: { ...COMES_BACK, openApps: [] },
    network: { ...OFFICE_LAN, mac: '00:00:5e:00:53:02' },
    projects: [
      running('api', 'staging-api'),
      running('web', 'storefront'),
      running('web', 'admin'),
      running('worker', 'mailer'),
    ],
    certificates: [{ name: 'shop.test', daysLeft: 13 }],
  },
  travelAir: {
    name: 'Travel Air',
    model: 'MacBook Air',
    osVersion: 'macOS 26.0.1',
    uptimeMs: 3 * DAY + 2 * HOUR,
    cpuPct: 6,
    memoryPct: 54,
    diskTotalBytes: 494e9,
    diskUsedPct: 37,
    battery: { pct: 82, onBattery: false },
    restart: {
      permitted: true,
      fileVault: true,
      startsAtBoot: false,
      openApps: ['Notes', 'Safari'],
    },
    network: { ...HOME_LAN, mac: '00:00:5e:00:53:03', wifi: true },
    projects: [stopped('web', 'blog'), stopped('api', 'notes-api')],
    certificates: [],
  },
  ciRunner: {
    name: 'CI Runner',
    model: 'Mac mini',
    osVersion: 'macOS 14.7.8',
    uptimeMs: 88 * DAY,
    cpuPct: 72,
    memoryPct: 79,
    diskTotalBytes: 994e9,
    diskUsedPct: 48,
    restart: { ...COMES_BACK, openApps: [] },
    network: { ...OFFICE_LAN, mac: '00:00:5e:00:53:04' },
    projects: [running('worker', 'runner')],
    certificates: [],
  },
} satisfies Record<string, MacProfile>;
