import { randomUUID } from 'node:crypto';
import {
  AGENT_NAMESPACE,
  type Ack,
  type AgentCommand,
  type AgentQuery,
  type CommandReport,
  type Heartbeat,
  type ProjectReport,
  type QueryAck,
  type QueryAnswer,
  type ServerToAgent,
} from '@pomona/protocol';
import type { TestClock } from './clock';
import { callRoute, type Phone } from './phone';
import { RecordingSocket } from './socket';

/** What it does with a command. `hang` claims it and never reports a result. */
export type Script = 'obey' | 'silent' | 'fail' | 'hang';

type ProjectOutline = Partial<ProjectReport> & { name: string };

export interface AgentOptions {
  name?: string;
  hardwareId?: string;
  facts?: Partial<Heartbeat>;
  projects?: ProjectOutline[];
  script?: Script;
  /** When this clock advances, the agent sends a heartbeat, as a real one would have. */
  clock?: TestClock;
}

export const RESTARTABLE = {
  commandLine: 'sudo -n /sbin/shutdown -r now',
  permitted: true,
  fileVault: false,
  startsAtBoot: true,
};

const HEALTHY = {
  osVersion: 'macOS 15.6.1',
  uptimeSec: 3600,
  diskUsedPct: 50,
  restart: RESTARTABLE,
};
const RUNNING = { state: 'running', commandLine: 'npm run dev' } as const;

/** Speaks the agent's side of the protocol and touches nothing on this computer. */
export class ScriptedAgent extends RecordingSocket<ServerToAgent> {
  readonly machineId: string;
  readonly token: string;
  readonly hardwareId: string;
  facts: Heartbeat;
  projects: ProjectReport[];
  script: Script;
  answer: (query: AgentQuery) => QueryAnswer = () => [];
  #beating = true;

  constructor(
    serverUrl: string,
    { machineId, token, hardwareId }: { machineId: string; token: string; hardwareId: string },
    { facts, projects = [], script = 'obey', clock }: AgentOptions = {},
  ) {
    super(serverUrl + AGENT_NAMESPACE, { token, hardwareId });
    this.machineId = machineId;
    this.token = token;
    this.hardwareId = hardwareId;
    this.facts = { ...HEALTHY, bootId: randomUUID(), ...facts };
    this.projects = projects.map((project) => ({ ...RUNNING, ports: [], ...project }));
    this.script = script;

    // A test may drop the link at any moment, which leaves an emit without its answer.
    const unlessDropped = (error: unknown) => {
      if (!String(error).includes('disconnected') && this.socket.connected) throw error;
    };
    this.socket.on(
      'command',
      (command: AgentCommand) => void this.#follow(command).catch(unlessDropped),
    );
    this.socket.on('query', (query: AgentQuery, reply: (ack: QueryAck) => void) =>
      reply({ ok: true, answer: this.answer(query) }),
    );
    clock?.onAdvance(async () => {
      if (this.#beating && this.socket.connected) await this.heartbeat().catch(unlessDropped);
    });
  }

  /** Connects and reports, as an agent does when it starts. */
  async start(): Promise<this> {
    await this.connect();
    await this.heartbeat();
    await this.emit('projects', this.projects);
    return this;
  }

  /** The changes stay for later heartbeats. Also ends `silence` and `sleep`. */
  heartbeat(changes: Partial<Heartbeat> = {}): Promise<Ack> {
    this.#beating = true;
    this.facts = { ...this.facts, ...changes };
    return this.emit('heartbeat', this.facts);
  }

  /** Stops the heartbeats and leaves the link up. */
  silence(): void {
    this.#beating = false;
  }

  sleep(): Promise<Ack> {
    this.silence();
    return this.emit('sleep', {});
  }

  /** Adds or changes one project, and sends the whole list. */
  setProject(changes: ProjectOutline): Promise<Ack> {
    const before = this.projects.find(({ name }) => name === changes.name);
    const others = this.projects.filter((project) => project !== before);
    this.projects = [...others, { ...RUNNING, ports: [], ...before, ...changes }];
    return this.emit('projects', this.projects);
  }

  report(id: string, status: CommandReport['status'], message?: string): Promise<Ack> {
    return this.emit('command:status', { id, status, message });
  }

  async #follow({ id, kind, project }: AgentCommand) {
    const { script } = this;
    if (script === 'silent') return;
    await this.report(id, 'sent');
    if (!(await this.report(id, 'running')).ok || script === 'hang') return;
    if (script === 'fail') return this.report(id, 'failed', 'Permission denied.');
    if (kind === 'wake') return;
    if (kind === 'restart_machine') await this.heartbeat({ bootId: randomUUID(), uptimeSec: 20 });
    if (project && kind.endsWith('_project')) {
      const stops = kind === 'stop_project';
      await this.setProject({ name: project, state: stops ? 'stopping' : 'starting' });
      await this.setProject({ name: project, state: stops ? 'stopped' : 'running' });
    }
    return this.report(id, 'succeeded');
  }
}

/** Pairs a Mac with the phone's account. It stays unconnected until `start`. */
export async function pairScriptedAgent(owner: Phone, options: AgentOptions = {}) {
  const { name = 'Studio', hardwareId = randomUUID() } = options;
  const { code } = await owner.call('POST /pairing-codes');
  const paired = await callRoute(owner.serverUrl, 'POST /agent/pair', {
    body: { code, name, hardwareId },
  });
  return new ScriptedAgent(owner.serverUrl, { ...paired, hardwareId }, options);
}
