import * as z from 'zod/mini';
import { ALERT_TYPES } from './alerts';
import { COMMAND_KINDS, proposedArgs } from './commands';
import { exactText, idField, outputText, timestampField } from './fields';
import { macAddressField } from './fleet';
import { LIMITS } from './limits';
import { LOG_LEVELS } from './logs';
import { PROJECT_STATES } from './projects';

const percent = z.number().check(z.gte(0), z.lte(100));
const bytes = z.number().check(z.gte(0), z.lte(Number.MAX_SAFE_INTEGER));
const port = z.int().check(z.gte(1), z.lte(65535));
const flag = z.optional(z.boolean());
const entryName = exactText(LIMITS.entryName).check(z.minLength(1));
const commandLine = exactText(LIMITS.commandLine);
const listOf = <T extends z.ZodMiniType>(item: T, max: number) =>
  z.array(item).check(z.maxLength(max, `Send at most ${max}.`));

const restartFacts = z.object({
  commandLine,
  /** Whether the sudo rule is in place. */
  permitted: z.boolean(),
  /** Left out when the agent can't tell. */
  fileVault: z.nullish(z.boolean()),
  startsAtBoot: z.nullish(z.boolean()),
  /** Whether the Pomona server runs on this Mac. */
  hostsServer: flag,
  /** Whether its mesh client is an app that connects only once someone has logged in. */
  meshWaitsForLogin: flag,
  openApps: z.optional(listOf(outputText(100), 100)),
});
export type RestartFacts = z.output<typeof restartFacts>;

const networkFacts = z.object({
  /** Equal on Macs that share a LAN. */
  lanId: exactText(200).check(z.minLength(1)),
  mac: macAddressField,
  broadcast: z.ipv4(),
  wifi: flag,
  /** The "Wake for network access" setting. */
  wakeOnLan: flag,
});
export type NetworkFacts = z.output<typeof networkFacts>;

const battery = z.object({ pct: percent, onBattery: z.boolean() });
export type Battery = z.output<typeof battery>;

export const certificateFacts = z.object({
  name: outputText(300),
  notBefore: timestampField,
  notAfter: timestampField,
  selfRenewing: flag,
});
export type Certificate = z.output<typeof certificateFacts>;

const declaredFix = z.object({ name: entryName, commandLine, for: z.nullish(z.enum(ALERT_TYPES)) });
export type DeclaredFix = z.output<typeof declaredFix>;

/** A broken configuration or an unreadable certificate. The key stays the same while it lasts. */
const problem = z.object({ key: outputText(300), message: outputText(1000) });
export type Problem = z.output<typeof problem>;

export const heartbeat = z.object({
  bootId: exactText(200).check(z.minLength(1)),
  /** With the system's name, such as "macOS 15.6.1". */
  osVersion: outputText(100),
  uptimeSec: z.number().check(z.gte(0), z.lte(2 ** 31 - 1), z.overwrite(Math.floor)),
  diskUsedPct: percent,
  diskFreeBytes: z.nullish(bytes),
  diskTotalBytes: z.nullish(bytes),
  model: z.nullish(outputText(100)),
  agentVersion: z.nullish(outputText(40)),
  cpuPct: z.nullish(percent),
  memoryPct: z.nullish(percent),
  battery: z.nullish(battery),
  restart: z.nullish(restartFacts),
  network: z.nullish(networkFacts),
  certificates: z.optional(listOf(certificateFacts, LIMITS.certificatesPerMachine)),
  fixes: z.optional(listOf(declaredFix, LIMITS.fixesPerMachine)),
  problems: z.optional(listOf(problem, LIMITS.certificatesPerMachine + 1)),
});
export type Heartbeat = z.output<typeof heartbeat>;

const processIdentity = { pid: z.int32(), name: outputText(200), startedAt: timestampField };
const portHolder = z.object({ port, ...processIdentity });
export type PortHolder = z.output<typeof portHolder>;

const projectReport = z.object({
  name: entryName,
  state: z.enum(PROJECT_STATES),
  commandLine,
  lastExitCode: z.nullish(z.int32()),
  ports: z._default(listOf(port, LIMITS.portsPerProject), []),
  startedAt: z.nullish(timestampField),
  cwd: z.nullish(outputText(1024)),
  pid: z.nullish(z.int32()),
  /** A new value on a crashed project is a new crash. */
  exitedAt: z.nullish(timestampField),
  /** Tells of a crash that was over before it could be reported. */
  lastExitWasCrash: flag,
  portHolders: z.optional(listOf(portHolder, LIMITS.portsPerProject)),
});
export type ProjectReport = z.output<typeof projectReport>;

export const projectReports = listOf(projectReport, LIMITS.projectsPerMachine).check(
  z.refine(
    (reports) => new Set(reports.map(({ name }) => name)).size === reports.length,
    'Two projects have the same name.',
  ),
);

const logEntry = z.object({
  ts: timestampField,
  level: z.enum(LOG_LEVELS),
  text: outputText(LIMITS.logLine),
  skipped: z.optional(z.int32().check(z.gte(1))),
});

export const logBatch = z.object({
  project: z.nullable(entryName),
  lines: listOf(logEntry, LIMITS.logBatch),
  /** A batch sent again after a lost acknowledgement keeps its id, and is stored once. */
  batchId: z.optional(exactText(64)),
});
export type LogBatch = z.output<typeof logBatch>;

export const commandReport = z.object({
  id: idField,
  status: z.enum(['sent', 'running', 'succeeded', 'failed']),
  message: z.nullish(outputText(LIMITS.resultMessage)),
});
export type CommandReport = z.output<typeof commandReport>;

/** A confirmed command. `commandLine` is for comparing with the Mac's own file, never for running. */
export const agentCommand = z.object({
  id: idField,
  kind: z.enum(COMMAND_KINDS),
  project: z.nullable(entryName),
  args: z.extend(proposedArgs, { mac: z.optional(z.string()), broadcast: z.optional(z.ipv4()) }),
  commandLine: z.string(),
});
export type AgentCommand = z.output<typeof agentCommand>;

/** A read-only question that only the Mac can answer. */
export type AgentQuery =
  | { kind: 'ports' }
  | { kind: 'processes'; limit: number; pid?: number }
  | { kind: 'disk' }
  | { kind: 'logs'; project: string | null; limit: number; search?: string };

const ofProject = { project: z.nullish(entryName) };

/** The answer to each kind of query. Processes are the agent's user's, busiest first. */
export const queryAnswers = {
  ports: listOf(z.extend(portHolder, ofProject), 1000),
  processes: listOf(
    z.object({ ...processIdentity, ...ofProject, cpuPct: z.number(), memoryBytes: bytes }),
    1000,
  ),
  disk: z.object({ usedPct: percent, freeBytes: bytes, totalBytes: bytes }),
  logs: listOf(logEntry, LIMITS.logTail),
} satisfies Record<AgentQuery['kind'], z.ZodMiniType>;
export type QueryAnswer<Kind extends AgentQuery['kind'] = AgentQuery['kind']> = z.output<
  (typeof queryAnswers)[Kind]
>;
