import type { CrashCause, DeclaredFix, LogEntry, PortHolder, SuggestedFix } from '@pomona/protocol';
import type { ProjectRow } from '../projects/tables';
import { declaredFix } from './declaredFix';
import type { Finding } from './record';

function holderOf({ portHolders }: ProjectRow, cause: CrashCause | null): PortHolder | null {
  const port = cause?.kind === 'port_taken' ? cause.port : null;
  return portHolders.find((holder) => holder.port === port) ?? portHolders[0] ?? null;
}

function explain({ name, cwd }: ProjectRow, cause: CrashCause): string {
  switch (cause.kind) {
    case 'port_taken':
      return `${cause.port ? `Port ${cause.port}` : 'Its port'} was already in use.`;
    case 'command_not_found':
      return `${cause.command ? `The command “${cause.command}”` : 'A command'} was not found. Install it, or add its folder to the login shell’s PATH.`;
    case 'out_of_memory':
      return `${name} ran out of memory.`;
    case 'missing_folder':
      return `${cwd ? `The folder ${cwd}` : 'Its folder'} is missing. Check the project’s cwd in config.yaml.`;
  }
}

const endHolder = ({ name, pid, startedAt }: PortHolder): SuggestedFix => ({
  kind: 'kill_process',
  projectId: null,
  args: { pid, startedAt },
  label: `End ${name} (pid ${pid})`,
});

function restart({ id, name }: ProjectRow, cause: CrashCause | null): SuggestedFix | null {
  const wouldFailAgain = cause?.kind === 'command_not_found' || cause?.kind === 'missing_folder';
  return wouldFailAgain
    ? null
    : { kind: 'restart_project', projectId: id, args: {}, label: `Restart ${name}` };
}

export function crashFinding(
  project: ProjectRow,
  fixes: DeclaredFix[],
  { lines, cause }: { lines: LogEntry[]; cause: CrashCause | null },
): Finding {
  const { id, name, lastExitCode: exitCode } = project;
  const portHolder = holderOf(project, cause);
  const explanation = portHolder
    ? `Port ${portHolder.port} is held by ${portHolder.name} (pid ${portHolder.pid}).`
    : cause && explain(project, cause);
  return {
    subject: id,
    projectId: id,
    projectName: name,
    severity: 'critical',
    message: exitCode === null ? `${name} crashed` : `${name} crashed with exit code ${exitCode}`,
    evidence: { type: 'crash', exitCode, lines, cause, portHolder, explanation },
    suggestedFix: portHolder
      ? endHolder(portHolder)
      : (declaredFix(fixes, 'crash') ?? restart(project, cause)),
  };
}
