import {
  isInFlight,
  MESSAGES,
  type Alert,
  type Command,
  type Machine,
  type Project,
  type Revised,
  type ServerToPhone,
} from '@pomona/protocol';
import type { Server } from 'socket.io';
import { newCrashAlert, newMachine, newProject } from './records';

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

  const agent = {
    register: (fields: Partial<Machine> = {}) => machines.add(newMachine(fields)),
    heartbeat: (machine: Machine, facts: Partial<Machine> = {}) =>
      machines.change(machine, { state: 'online', connected: true, lastSeenAt: now(), ...facts }),
    startProject: (machine: Machine, name: string) => projects.add(newProject(machine, name)),
    crash(project: Project) {
      projects.change(project, { state: 'crashed', lastExitCode: 1, exitedAt: now(), pid: null });
      return alerts.add(newCrashAlert(machineOf(project.machineId), project));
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

  return { machines, projects, alerts, commands, agent };
}

export type Account = ReturnType<typeof createAccount>;
