import type { Alert, Command, Machine, Me, Project, Proposal } from '@pomona/protocol';
import { TIMING } from '@pomona/protocol';
import { randomUUID } from 'node:crypto';

const now = () => new Date().toISOString();
const fresh = () => ({ id: randomUUID(), revision: 1 });

export const PASSWORD = 'orchard-gate';

export const owner: Me = {
  id: randomUUID(),
  email: 'owner@example.com',
  displayName: 'Owner',
  createdAt: now(),
  teamId: null,
  teamName: null,
  teamOwnerId: null,
  role: null,
  operateMachineIds: [],
  emailCriticalAlerts: false,
};

export const newMachine = (fields: Partial<Machine>): Machine => ({
  ...fresh(),
  ownerAccountId: owner.id,
  name: 'Studio',
  state: 'online',
  lastSeenAt: now(),
  pairedAt: now(),
  osVersion: 'macOS 15.6.1',
  uptimeSec: 90_000,
  diskUsedPct: 62,
  diskFreeBytes: 188e9,
  diskTotalBytes: 494e9,
  hasReported: true,
  connected: (fields.state ?? 'online') === 'online',
  projectsRunning: 0,
  projectsCrashed: 0,
  projectsTotal: 0,
  inFlight: [],
  model: 'Mac Studio',
  agentVersion: '1.0.0',
  cpuPct: 23,
  memoryPct: 61,
  battery: null,
  restart: { commandLine: 'sudo -n /sbin/shutdown -r now', permitted: true },
  lastRestartSec: null,
  network: null,
  wakeRelayMachineId: null,
  pinnedRelayId: null,
  wakeMac: null,
  fixes: [],
  problems: [],
  ...fields,
});

export const newProject = (machine: Machine, name: string): Project => ({
  ...fresh(),
  machineId: machine.id,
  name,
  state: 'running',
  lastExitCode: null,
  ports: [3000],
  startedAt: now(),
  commandLine: 'npm run dev',
  cwd: null,
  pid: 812,
  exitedAt: null,
  portHolders: [],
});

export const newCrashAlert = (machine: Machine, project: Project): Alert => ({
  ...fresh(),
  machineId: machine.id,
  machineName: machine.name,
  projectId: project.id,
  projectName: project.name,
  type: 'crash',
  severity: 'critical',
  status: 'open',
  message: `${project.name} crashed with exit code 1`,
  createdAt: now(),
  raisedAt: now(),
  resolvedAt: null,
  count: 1,
  acknowledgedByName: null,
  suggestedCommandId: null,
  suggestedFix: {
    kind: 'restart_project',
    projectId: project.id,
    args: {},
    label: `Restart ${project.name}`,
  },
  evidence: {
    type: 'crash',
    exitCode: 1,
    lines: [{ ts: now(), level: 'error', text: 'Error: connect ECONNREFUSED' }],
    cause: null,
    portHolder: null,
    explanation: null,
  },
});

export const newCommand = (proposal: Proposal, machine: Machine, project?: Project): Command => ({
  ...fresh(),
  kind: proposal.kind,
  args: proposal.args ?? {},
  machineId: machine.id,
  machineName: machine.name,
  projectId: project?.id ?? null,
  projectName: project?.name ?? null,
  alertId: proposal.alertId ?? null,
  source: proposal.alertId ? 'alert' : 'manual',
  requestedBy: owner.id,
  requestedByName: owner.displayName,
  status: 'proposed',
  preview: {
    commandLine: project?.commandLine ?? machine.restart?.commandLine ?? '',
    risk: project ? 'medium' : 'high',
    effects: [],
    warnings: [],
    notes: [],
  },
  createdAt: now(),
  deadlineAt: new Date(Date.now() + TIMING.proposal).toISOString(),
  confirmedAt: null,
  confirmedBy: null,
  confirmedFrom: null,
  sentAt: null,
  runningAt: null,
  endedAt: null,
  progressMessage: null,
  resultMessage: null,
});
