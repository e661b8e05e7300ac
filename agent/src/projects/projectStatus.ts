import { LIMITS, type PortHolder, type ProjectReport, type ProjectState } from '@pomona/protocol';
import type { ProjectConfig } from '../config/config';
import type { Listener } from '../processes/listeners';
import type { ProcessEntry } from '../processes/processList';
import { sendSignal } from '../processes/terminate';
import { factsOf, type RunFacts } from './inspectRun';
import type { Run } from './run';
import type { SavedState } from './savedState';

/** What is known about a project, and how the server is told. */
export class ProjectStatus {
  state: ProjectState = 'stopped';
  run?: Run;
  facts: RunFacts = { ports: [] };
  lastExit: SavedState['lastExit'];
  /** The port that the last run said was taken, declared or not. */
  refusedPort?: number;
  #lastExitWasCrash = false;
  #holders: PortHolder[] = [];

  constructor(public config: ProjectConfig) {}

  /** Declared, but not seen open in the run's own processes. */
  get unopenedPorts(): number[] {
    return this.config.ports.filter((port) => !this.facts.ports.includes(port));
  }

  /**
   * Where a daemon of the run may be listening, given the processes that are still in its tree.
   * A server can open its port first, and leave the tree afterwards.
   */
  readonly strayPorts = (treePids: number[]): number[] =>
    this.facts.listenerPids?.some((pid) => !treePids.includes(pid) && sendSignal(pid, 0))
      ? [...this.config.ports, ...this.facts.ports]
      : this.unopenedPorts;

  /** None while it runs: a port may then be held on its behalf, as Docker does. */
  get portsToKeepFree(): number[] {
    if (this.run) return [];
    return this.refusedPort ? [...this.config.ports, this.refusedPort] : this.config.ports;
  }

  began(run: Run) {
    this.run = run;
    this.refusedPort = undefined;
    this.#holders = [];
  }

  ended(code: number | null, { crashed = false } = {}) {
    this.run?.release();
    this.run = undefined;
    this.facts = { ports: [] };
    this.lastExit = { code, at: new Date().toISOString() };
    this.#lastExitWasCrash = crashed;
  }

  observe(processes: ProcessEntry[], listeners: Listener[]) {
    if (this.run) this.facts = factsOf(this.run, processes, listeners);
    this.#holders = listeners
      .filter(({ port }) => this.portsToKeepFree.includes(port))
      .map(({ port, pid, name, startedAt }) => ({ port, pid, name, startedAt }));
  }

  report(): ProjectReport {
    const { config, run, facts, lastExit } = this;
    return {
      name: config.name,
      state: this.state,
      commandLine: config.command,
      cwd: config.cwd,
      pid: facts.pid ?? null,
      startedAt: run?.startedAt ?? null,
      lastExitCode: lastExit?.code ?? null,
      exitedAt: lastExit?.at ?? null,
      lastExitWasCrash: this.#lastExitWasCrash,
      ports: [...new Set([...config.ports, ...facts.ports])].slice(0, LIMITS.portsPerProject),
      portHolders: this.#holders.slice(0, LIMITS.portsPerProject),
    };
  }
}
