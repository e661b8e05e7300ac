import { DISK_THRESHOLDS, type Alert, type Machine, type Project } from '@pomona/protocol';

const SUGGESTION_COUNT = 4;
const STRAINED_PCT = 85;

const EVERYDAY = [
  'What is running right now?',
  'Are there errors in the logs?',
  'Which ports are in use?',
  'What changed recently?',
];

type Subject = Pick<Machine, 'name' | 'state' | 'diskUsedPct' | 'cpuPct' | 'memoryPct'> & {
  projects: Pick<Project, 'name' | 'state' | 'portHolders'>[];
  recentAlerts: Pick<Alert, 'status' | 'evidence'>[];
};

/** Questions worth asking a Mac: its present trouble first. */
export function suggestQuestions(mac: Subject): string[] {
  const questions = [
    mac.state === 'unreachable' && `What was ${mac.name} doing before it went silent?`,
    ...mac.projects.map(({ name, state }) => state === 'crashed' && `Why is ${name} down?`),
    ...mac.projects.flatMap(({ portHolders }) =>
      portHolders.map(({ port }) => `What is using port ${port}?`),
    ),
    mac.diskUsedPct >= DISK_THRESHOLDS.warning && 'How can I free disk space?',
    ...mac.recentAlerts.map(
      ({ status, evidence }) =>
        status !== 'resolved' &&
        evidence.type === 'ssl_expiry' &&
        `When does the certificate for ${evidence.name} expire?`,
    ),
    (mac.cpuPct ?? 0) >= STRAINED_PCT && 'What is using the most CPU?',
    (mac.memoryPct ?? 0) >= STRAINED_PCT && 'What is using the most memory?',
    ...EVERYDAY,
  ];
  return [...new Set(questions)].filter((text) => text !== false).slice(0, SUGGESTION_COUNT);
}

/** The Mac that a new conversation starts with: one that can answer live, in trouble if any is. */
export function likeliestTarget(machines: Machine[]): Machine | undefined {
  const online = machines.filter(({ state }) => state === 'online');
  return online.find(({ projectsCrashed }) => projectsCrashed > 0) ?? online[0] ?? machines[0];
}
