import { crashCause, type ProjectState } from '@pomona/protocol';
import { systemClock, waitAtMost, type Clock } from '../clock';
import type { ProjectConfig } from '../config/config';
import { followOutput, type Output } from '../logs/followOutput';
import type { LogBook } from '../logs/logBook';
import { listListeners } from '../processes/listeners';
import type { LoginEnvironment } from '../processes/loginEnvironment';
import { messageOf } from '../system/errors';
import { endRun } from './endRun';
import { explainExit, textsOf } from './explainExit';
import { endlessInput } from './folders';
import { survivesStart } from './inspectRun';
import { ProjectStatus } from './projectStatus';
import { Retries } from './retries';
import { launch, outputFile, recordedExitCode, type Run } from './run';
import { saveState } from './savedState';

/** The server reads a crash's evidence from the log, so the log goes first, unless the link is slow. */
const LOG_HEAD_START_MS = 1000;

export interface ProjectServices {
  bootId: string;
  clock: Clock;
  logs: LogBook;
  login: LoginEnvironment;
  stopGraceMs: number;
  onChange(): void;
}

/** One project's life. Starts, stops and exits take turns, so none sees another half done. */
export class Project {
  readonly status: ProjectStatus;
  readonly #output: Output;
  readonly #retries: Retries;
  #turn: Promise<unknown> = Promise.resolve();
  #closed = false;

  constructor(
    config: ProjectConfig,
    readonly folder: string,
    private readonly services: ProjectServices,
  ) {
    this.status = new ProjectStatus(config);
    this.#output = followOutput(outputFile(folder), services.logs, config.name);
    this.#retries = new Retries(services.clock);
  }

  get name() {
    return this.status.config.name;
  }

  start() {
    return this.#request(async () =>
      this.status.run ? `${this.name} is already running.` : this.#start(),
    );
  }

  restart() {
    return this.#request(async () => {
      await this.#stop();
      return this.#start();
    });
  }

  stop({ forBoot = false } = {}) {
    return this.#request(async () => {
      const message = await this.#stop();
      this.#enter('stopped');
      this.#save(forBoot ? null : undefined);
      return message;
    });
  }

  /** Carries on with an earlier agent's run, which has ended meanwhile if it is undefined. */
  async inherit(run: Run | undefined, loginEnvironment: NodeJS.ProcessEnv) {
    this.#output.begin({ ...loginEnvironment, ...this.status.config.env });
    if (!run)
      return void (await this.#inTurn(() => this.#handleExit(recordedExitCode(this.folder))));
    this.#follow(run);
    this.#enter('running');
  }

  /** Lets go of the project, and leaves it running. */
  async close() {
    this.#closed = true;
    await this.#turn;
    this.#retries.reset();
    this.status.run?.release();
    await this.#sendOutput();
    this.#output.close();
  }

  #inTurn<T>(work: () => Promise<T>): Promise<T> {
    if (this.#closed) return Promise.reject(new Error(`${this.name} is no longer supervised.`));
    const result = this.#turn.then(work);
    this.#turn = result.catch(() => undefined);
    return result;
  }

  #request(work: () => Promise<string>) {
    return this.#inTurn(() => {
      this.#retries.reset();
      return work();
    });
  }

  #enter(state: ProjectState) {
    this.status.state = state;
    this.services.onChange();
  }

  #save(bootId: string | null = this.services.bootId) {
    const { state, run, lastExit } = this.status;
    try {
      saveState(this.folder, { bootId, state, run, lastExit });
    } catch (error) {
      this.#warn(error);
    }
  }

  readonly #warn = (error: unknown) =>
    this.services.logs.note('warn', `${this.name}: ${messageOf(error)}`);

  #sendOutput() {
    return waitAtMost(systemClock, LOG_HEAD_START_MS, this.#output.send());
  }

  #follow(run: Run) {
    this.status.began(run);
    const onExit = async (code: number | null) => this.status.run === run && this.#handleExit(code);
    run.exited.then((code) => this.#inTurn(() => onExit(code))).catch(this.#warn);
  }

  async #launch(): Promise<Run> {
    const { command, cwd, env } = this.status.config;
    const environment = { ...(await this.services.login.read()), ...env };
    const input = await endlessInput(this.folder);
    this.#output.begin(environment);
    this.#retries.noteStart();
    return launch({ folder: this.folder, command, cwd, environment, input });
  }

  async #start(): Promise<string> {
    const { status, name } = this;
    const before = status.state === 'crashed' ? 'crashed' : 'stopped';
    this.#enter('starting');
    const run = await this.#launch().catch((error: unknown) => {
      this.#enter(before);
      this.#warn(error);
      throw new Error(`${name} could not be started: ${messageOf(error)}`);
    });
    this.#follow(run);
    this.#save();
    this.services.logs.note('info', `Started ${name}.`);

    const survived = await survivesStart(run, status.config.ports, (facts) => {
      status.facts = facts;
      if (status.unopenedPorts.length === 0) this.#enter('running');
      return !this.#closed;
    });
    if (!survived) {
      const message = await this.#handleExit(await run.exited);
      if (status.state === 'crashed') throw new Error(message);
      return message;
    }
    this.#enter('running');
    const [unopened] = status.unopenedPorts;
    return `${name} is running${unopened ? `, but not yet listening on port ${unopened}` : ''}.`;
  }

  async #stop(): Promise<string> {
    const { status, name, services } = this;
    if (!status.run) return `${name} is not running.`;
    this.#enter('stopping');
    this.#save();
    const ending = await endRun(status.run, status.strayPorts, services.stopGraceMs).catch(
      (error: unknown) => {
        this.#enter('running');
        throw error;
      },
    );
    status.ended(recordedExitCode(this.folder));
    this.#output.finish();
    void this.#output.send();
    const message =
      ending === 'forced' ? `${name} ignored SIGTERM and was killed.` : `${name} stopped.`;
    services.logs.note('info', message);
    return message;
  }

  async #handleExit(code: number | null): Promise<string> {
    const { status, name, services } = this;
    const crashed = code !== 0 && !status.run?.exitWanted;
    // What a run leaves behind would hold the ports of the next one.
    if (status.run)
      await endRun(status.run, status.strayPorts, services.stopGraceMs).catch(this.#warn);
    const lines = this.#output.finish();
    const cause = crashed ? crashCause(code, textsOf(lines)) : null;
    if (cause?.kind === 'command_not_found') services.login.forget();
    const listeners = cause?.kind === 'port_taken' && (await listListeners().catch(this.#warn));
    await this.#sendOutput();

    status.ended(code, { crashed });
    if (listeners) {
      status.refusedPort = cause.port ?? undefined;
      status.observe([], listeners);
    }
    this.#enter(crashed ? 'crashed' : 'stopped');
    this.#save();

    const message = explainExit(name, code, crashed ? lines : []);
    services.logs.note(crashed ? 'error' : 'info', message);
    if (crashed && status.config.restart === 'on-crash') {
      services.logs.note('warn', `${name} ${this.#retries.plan(() => this.#retry())}.`);
    }
    return message;
  }

  #retry() {
    // A try that fails has already logged why.
    this.#inTurn(async () => this.status.state === 'crashed' && this.#start()).catch(
      () => undefined,
    );
  }
}
