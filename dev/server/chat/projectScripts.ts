import type { CommandKind } from '@pomona/protocol';
import {
  codeBlock,
  errorsIn,
  listed,
  type AlertReading,
  type Conclusion,
  type ProjectReading,
  type Script,
} from './script';

const REASONS: Partial<Record<CommandKind, string>> = {
  restart_project: 'Nothing else holds its port, so a restart should bring it back.',
  kill_process: 'Ending that process frees the port. You can then start the project again.',
  apply_fix: 'This Mac declares a fix for crashes, which is worth trying first.',
};

function standing({ name, state, ports, startedAt }: ProjectReading): string {
  if (state === 'crashed') return `**${name}** has crashed.`;
  if (state !== 'running') return `**${name}** is ${state}.`;
  const listening = ports.length > 0 ? `, and listens on port ${ports.join(' and ')}` : '';
  return `**${name}** ${startedAt ? `has been running since ${startedAt}` : 'is running'}${listening}.`;
}

function explainCrash(
  project: ProjectReading,
  alert: AlertReading | undefined,
  lastError: string | undefined,
): Conclusion {
  const { name, lastExitCode, exitedAt } = project;
  const how = lastExitCode === undefined ? 'crashed' : `exited with code ${lastExitCode}`;
  const exit = `**${name}** ${how}${exitedAt ? ` at ${exitedAt}` : ''}`;
  const account = lastError
    ? `${exit}, right after this error:\n\n${codeBlock([lastError])}`
    : `${exit}, and logged no error.`;
  const text = alert?.cause ? `${account}\n\n${alert.cause}` : account;
  const fix = alert ? alert.suggestedFix : { kind: 'restart_project' as const };
  return {
    text,
    action: fix && { command: { ...fix, project: name }, reason: REASONS[fix.kind] ?? '' },
  };
}

export const diagnoseProject = (name: string): Script => ({
  reads: { project_status: { project: name }, alerts: {}, read_logs: { project: name } },
  conclude({ project_status: [project] = [], alerts = [], read_logs: lines }) {
    if (!project) return { text: `**${name}** is no longer a project of this Mac.` };
    const lastError = errorsIn(lines).at(-1);
    if (project.state === 'crashed')
      return explainCrash(
        project,
        alerts.find((alert) => alert.project === name),
        lastError,
      );
    if (project.state === 'stopped') {
      const reason = 'It didn’t crash, so it only needs starting.';
      return {
        text: standing(project),
        action: { command: { kind: 'start_project', project: name }, reason },
      };
    }
    const log = lastError
      ? `The last error in its log:\n\n${codeBlock([lastError])}`
      : 'Its recent log has no errors.';
    return { text: `${standing(project)} ${log}` };
  },
});

export const actOnProject = (name: string, kind: CommandKind): Script => ({
  reads: { project_status: { project: name } },
  conclude: ({ project_status: projects = [] }) => ({
    text: projects.map(standing).join(' '),
    action: { command: { kind, project: name }, reason: 'Nothing changes until you approve this.' },
  }),
});

export const recentErrors = (project: string | undefined): Script => ({
  reads: { read_logs: { project } },
  conclude({ read_logs: lines }) {
    const errors = errorsIn(lines).slice(-5);
    const where = project ? `in the log of **${project}**` : 'in this Mac’s logs';
    return {
      text:
        errors.length > 0
          ? `The latest errors ${where}:\n\n${codeBlock(errors)}`
          : `There are no recent errors ${where}.`,
    };
  },
});

export const allProjects = ({ name }: { name: string }): Script => ({
  reads: { project_status: {} },
  conclude: ({ project_status: projects = [] }) => ({
    text: listed(`The projects on ${name}:`, projects.map(standing), `${name} has no projects.`),
  }),
});
