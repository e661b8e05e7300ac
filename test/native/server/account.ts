import {
  isInFlight,
  MESSAGES,
  type Alert,
  type ChatMessage,
  type ChatThread,
  type Command,
  type Machine,
  type Project,
  type Revised,
  type ServerToPhone,
} from '@pomona/protocol';
import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import { newCommand, newCrashAlert, newMachine, newProject } from './records';

const ANSWER = 'The log ends with:\n\n- `ECONNREFUSED`';

/** Records of one kind. Each change raises the revision and goes out to the phone. */
function collection<T extends Revised>(publish: (record: T) => void) {
  const all: T[] = [];
  return {
    all,
    add(record: T) {
      all.unshift(record);
      publish(record);
      return record;
    },
    change(record: T, fields: Partial<T>) {
      publish(Object.assign(record, fields, { revision: record.revision + 1 }));
      return record;
    },
  };
}

/** The one account's records, and the scripted agent that plays its Macs. */
export function createAccount(io: Pick<Server<object, ServerToPhone>, 'emit'>) {
  const machines = collection<Machine>((machine) => io.emit('machine:state', machine));
  const alerts = collection<Alert>((alert) => io.emit('alert:new', alert));
  const projects = collection<Project>((project) => {
    io.emit('project:state', project);
    recount(project.machineId);
  });
  const commands = collection<Command>((command) => {
    io.emit('command:status', command);
    recount(command.machineId);
  });
  const machineOf = (id: string) => machines.all.find((machine) => machine.id === id)!;

  function recount(machineId: string) {
    const own = projects.all.filter((project) => project.machineId === machineId);
    machines.change(machineOf(machineId), {
      projectsTotal: own.length,
      projectsRunning: own.filter(({ state }) => state === 'running').length,
      projectsCrashed: own.filter(({ state }) => state === 'crashed').length,
      inFlight: inFlight().filter((command) => command.machineId === machineId),
    });
  }

  const inFlight = (): Command[] => commands.all.filter(({ status }) => isInFlight(status));
  const report = (fields: Partial<Command>) =>
    inFlight().forEach((command) => commands.change(command, fields));
  const now = () => new Date().toISOString();
  let printed = 0;

  const agent = {
    register: (fields: Partial<Machine> = {}) => machines.add(newMachine(fields)),
    heartbeat: (machine: Machine, facts: Partial<Machine> = {}) =>
      machines.change(machine, { state: 'online', connected: true, lastSeenAt: now(), ...facts }),
    startProject: (machine: Machine, name: string) => projects.add(newProject(machine, name)),
    crash(project: Project) {
      projects.change(project, { state: 'crashed', lastExitCode: 1, exitedAt: now(), pid: null });
      return alerts.add(newCrashAlert(machineOf(project.machineId), project));
    },
    print({ id, machineId }: Project, text: string) {
      const line = { id: randomUUID(), seq: ++printed, ts: now(), level: 'info' as const, text };
      io.emit('log:line', [{ ...line, machineId, projectId: id }]);
    },
    /** Carries out what was confirmed. Until this is called, the agent is silent. */
    succeed(resultMessage: string) {
      report({ status: 'sent', sentAt: now() });
      report({ status: 'running', runningAt: now() });
      report({ status: 'succeeded', resultMessage, endedAt: now(), deadlineAt: null });
    },
    timeOut: () =>
      report({
        status: 'failed',
        resultMessage: MESSAGES.noResponse,
        endedAt: now(),
        deadlineAt: null,
      }),
  };

  const threads: ChatThread[] = [];
  const messages: ChatMessage[] = [];

  function post(message: Pick<ChatMessage, 'threadId' | 'role' | 'text' | 'proposedCommandId'>) {
    const stamps = { id: randomUUID(), seq: messages.length + 1, createdAt: now() };
    const posted = { ...message, ...stamps, evidence: null, failed: false };
    messages.unshift(posted);
    io.emit('chat:message', posted);
  }

  /** Answers any question with fixed text, and proposes to restart a project that has crashed. */
  function ask({
    threadId,
    machineId,
    text,
  }: {
    threadId: string;
    machineId: string;
    text: string;
  }) {
    post({ threadId, role: 'user', text, proposedCommandId: null });
    const crashed = projects.all.find(({ state }) => state === 'crashed');
    const restart = { kind: 'restart_project', machineId } as const;
    const proposed = crashed && commands.add(newCommand(restart, machineOf(machineId), crashed));
    post({ threadId, role: 'assistant', text: ANSWER, proposedCommandId: proposed?.id ?? null });
  }

  return { machines, projects, alerts, commands, threads, messages, agent, ask };
}

export type Account = ReturnType<typeof createAccount>;
