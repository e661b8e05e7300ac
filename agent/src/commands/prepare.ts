import { killCommandLine, stopCommandLine, type CommandKind } from '@pomona/protocol';
import { codeOf, messageOf } from '../system/errors';
import { diskUsedPct } from '../system/vitals';
import { requireConfirmedLine, type Prepare } from './action';
import { prepareRestart } from './restart';
import { describeBytes, sentences } from './wording';

/** Free space drifts by less than this on its own while a fix runs. */
const NOTICEABLE_BYTES = 10e6;

const LOCAL_NETWORK_HINT =
  'macOS may be keeping the relay off the local network. On that Mac, allow node under System Settings › Privacy & Security › Local Network, or run the agent as a launchd daemon.';

const notDeclared = (what: string) => new Error(`${what} is not in this Mac’s config.yaml.`);

const prepareProject =
  (verb: 'start' | 'stop' | 'restart'): Prepare =>
  (command, { supervisor }) => {
    const check = () => {
      const project = supervisor.list().find(({ name }) => name === command.project);
      if (!project) throw notDeclared(`The project ${command.project}`);
      const { name, commandLine } = project;
      requireConfirmedLine(command, verb === 'stop' ? stopCommandLine(commandLine) : commandLine);
      return name;
    };
    check();
    // Checked again on acting: the file may be saved while the claim is on its way.
    return () => supervisor[verb](check());
  };

const prepareFix: Prepare = (command, { config, supervisor, host, reporter }) => {
  const check = () => {
    const fix = config.current.fixes.find(({ name }) => name === command.args.fix);
    if (!fix) throw notDeclared(`The fix ${command.args.fix}`);
    requireConfirmedLine(command, fix.command);
    return fix;
  };
  check();
  return async () => {
    const { disk: before } = await host.vitals();
    const fix = check();
    // The alert that the fix was for should end with it, not at some later heartbeat.
    const result = await supervisor.runFix(fix.name).finally(reporter.refresh);
    if (fix.for !== 'disk_pressure') return result;
    const { disk } = await host.vitals();
    const freed = disk.freeBytes - before.freeBytes;
    return sentences(
      freed >= NOTICEABLE_BYTES ? `Freed ${describeBytes(freed)}` : 'Freed almost no space',
      `The disk is ${Math.round(diskUsedPct(disk))}% full`,
      result,
    );
  };
};

const prepareKill: Prepare = (command, { supervisor }) => {
  const { pid, startedAt } = command.args;
  if (!pid || !startedAt) throw new Error('The command names no process.');
  requireConfirmedLine(command, killCommandLine(pid));
  return () => supervisor.killProcess({ pid, startedAt });
};

/** Only the sleeping Mac's own heartbeat can say that a wake succeeded. */
const prepareWake: Prepare = ({ args: { mac, broadcast } }, { host }) => {
  if (!mac || !broadcast) throw new Error('The command names no address to wake.');
  return () =>
    host.sendWakePackets({ mac, broadcast }).then(
      () => undefined,
      (error: unknown) => {
        const failure = `The wake packet could not be sent (${messageOf(error)})`;
        throw new Error(sentences(failure, codeOf(error) === 'EHOSTUNREACH' && LOCAL_NETWORK_HINT));
      },
    );
};

export const PREPARE: Record<CommandKind, Prepare> = {
  wake: prepareWake,
  restart_machine: prepareRestart,
  start_project: prepareProject('start'),
  stop_project: prepareProject('stop'),
  restart_project: prepareProject('restart'),
  kill_process: prepareKill,
  apply_fix: prepareFix,
  unpair_machine() {
    throw new Error('Only the server can unpair a Mac.');
  },
};
