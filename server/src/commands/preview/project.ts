import type { Context } from '../../context';
import { unknownProject } from '../../projects/read';
import type { Intent } from '../instruction';
import { effect, listed, preview, warning, type Preview } from './notes';

export function previewProjectAction(_ctx: Context, { kind, machine, project }: Intent): Preview {
  if (!project) throw unknownProject();
  const { name, cwd, ports, portHolders } = project;
  const names = [name, machine.name];
  const onPorts = (outcome: string) =>
    ports.length > 0 &&
    effect(
      'ports',
      `${ports.length === 1 ? 'Port' : 'Ports'} ${listed(ports)} ${outcome}.`,
      ports.map(String),
    );

  if (kind === 'stop_project') {
    return preview('medium', [
      effect(
        'projects',
        `Stops ${name} on ${machine.name}, with every process that it started.`,
        names,
      ),
      onPorts('will close until you start it again'),
    ]);
  }
  if (project.state === 'running') {
    return preview('medium', [
      effect('projects', `Stops ${name} on ${machine.name}, then starts it again.`, names),
      onPorts('will close for a moment'),
    ]);
  }
  return preview('low', [
    effect('projects', `Starts ${name} on ${machine.name}${cwd ? `, in ${cwd}` : ''}.`, names),
    portHolders.length === 0 && onPorts('will open'),
    ...portHolders.map(({ port, name: holder, pid }) =>
      warning(
        'ports',
        `Port ${port} is held by ${holder} (pid ${pid}), so ${name} may not start.`,
        [holder],
      ),
    ),
  ]);
}
