import { STOP_GRACE, type ProjectReport } from '@pomona/protocol';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock, type Clock } from '../clock';
import { CONFIG_FILE } from '../config/readConfig';
import type { ConfigWatcher } from '../config/watchConfig';
import type { LogBook } from '../logs/logBook';
import { createLoginEnvironment } from '../processes/loginEnvironment';
import { messageOf } from '../system/errors';
import { privateFolder } from './folders';
import { killProcess, type ProcessTarget } from './killProcess';
import { watchPorts } from './portWatch';
import { describePorts, describeProcesses } from './processQueries';
import type { Project, ProjectServices } from './project';
import { clearAbandoned, restoreProject } from './restore';
import { runFix } from './runFix';

interface SupervisorOptions {
  home: string;
  bootId: string;
  config: ConfigWatcher;
  logs: LogBook;
  clock?: Clock;
  stopGraceMs?: number;
}

/**
 * Runs what the Mac's file declares, and follows the file as it changes. Each action resolves to a
 * sentence for the user, or rejects with one.
 */
export async function startSupervisor(options: SupervisorOptions) {
  const { home, bootId, config, logs, clock = systemClock, stopGraceMs = STOP_GRACE } = options;
  const root = join(home, 'projects');
  const fixesRoot = join(home, 'fixes');
  const projects = new Map<string, Project>();
  const listeners: (() => void)[] = [];
  let announced = '';
  let closed = false;

  const all = () => [...projects.values()];
  const active = () => all().filter(({ status }) => status.run || status.state === 'starting');
  const list = (): ProjectReport[] => all().map(({ status }) => status.report());
  const warn = (problem: unknown) => logs.note('warn', messageOf(problem));

  function announce() {
    const now = JSON.stringify(list());
    if (closed || now === announced) return;
    announced = now;
    ports.lookOften();
    for (const listener of listeners) listener();
  }

  const login = createLoginEnvironment(warn);
  const services: ProjectServices = { bootId, clock, logs, login, stopGraceMs, onChange: announce };
  const ports = watchPorts({
    statuses: () => all().map(({ status }) => status),
    onLooked: announce,
    onError: warn,
  });

  async function remove(project: Project) {
    await project.stop();
    await project.close();
    projects.delete(project.name);
    logs.forget(project.name);
    rmSync(project.folder, { recursive: true, force: true });
  }

  async function followConfig() {
    if (closed) return;
    const declared = config.current.projects;
    // Removals come first, so that a renamed project finds its port free.
    const removed = all().filter((project) => !declared.some(({ name }) => name === project.name));
    await Promise.all(removed.map((project) => remove(project).catch(warn)));
    for (const each of declared) {
      const project =
        projects.get(each.name) ?? (await restoreProject(root, each, services).catch(warn));
      if (!project) continue;
      project.status.config = each;
      projects.set(each.name, project);
    }
    await ports.lookNow();
    announce();
  }

  function undeclared(name: string): never {
    throw new Error(`${name} is not in this Mac's ${CONFIG_FILE}.`);
  }
  const named = (name: string) => projects.get(name) ?? undeclared(name);
  const start = async (name: string) => named(name).start();

  async function clearLeftovers() {
    await clearAbandoned(fixesRoot, [], stopGraceMs);
    const folders = config.current.projects.map(({ name }) => privateFolder(root, name));
    if (!config.error) await clearAbandoned(root, folders, stopGraceMs);
  }

  let following = clearLeftovers().catch(warn).then(followConfig);
  config.onChange(() => {
    if (config.error) return logs.note('error', config.error);
    logs.note('info', `Reloaded ${CONFIG_FILE}.`);
    login.forget();
    following = following.then(followConfig).catch(warn);
  });
  if (config.error) logs.note('error', config.error);
  await following;

  return {
    list,
    onChange: (listener: () => void) => void listeners.push(listener),
    running: () => active().map(({ name }) => name),

    start,
    stop: async (name: string) => named(name).stop(),
    restart: async (name: string) => named(name).restart(),
    killProcess: (target: ProcessTarget) =>
      killProcess(target, all(), stopGraceMs).finally(ports.lookNow),

    async runFix(name: string) {
      const fix = config.current.fixes.find((each) => each.name === name) ?? undeclared(name);
      return runFix(fix, privateFolder(fixesRoot, name), services);
    },

    /** Before the Mac restarts. */
    async stopAll() {
      await Promise.all(active().map((project) => project.stop({ forBoot: true }).catch(warn)));
    },

    async startAll(names: string[]) {
      const results = await Promise.allSettled(names.map(start));
      const failed = names.filter((_name, index) => results[index]?.status === 'rejected');
      return { started: names.filter((name) => !failed.includes(name)), failed };
    },

    describePorts: () => describePorts(all()),
    describeProcesses: (query: { limit: number; pid?: number }) => describeProcesses(all(), query),

    /** Projects keep running, for the next agent to adopt. */
    async close() {
      closed = true;
      ports.close();
      await following;
      await Promise.all(all().map((project) => project.close()));
    },
  };
}

export type Supervisor = Awaited<ReturnType<typeof startSupervisor>>;
