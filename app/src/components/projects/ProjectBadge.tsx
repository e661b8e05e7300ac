import type { Project, ProjectState } from '@pomona/protocol';
import type { ComponentProps } from 'react';
import { Badge } from '@/components/Badge';
import { useMachine } from '@/fleet/queries';
import { useOnline } from '@/stores/connection';

const LOOKS: Record<ProjectState, ComponentProps<typeof Badge>> = {
  running: { label: 'Running', tone: 'good' },
  stopped: { label: 'Stopped', tone: 'inkSoft', icon: 'stop' },
  starting: { label: 'Starting', tone: 'brand', icon: 'play' },
  stopping: { label: 'Stopping', tone: 'warn', icon: 'hourglass' },
  crashed: { label: 'Crashed', tone: 'bad', icon: 'alert-circle' },
};

export function ProjectBadge({ project }: { project: Project }) {
  const machine = useMachine(project.machineId);
  const online = useOnline();
  // A Mac that is asleep or unreachable can't vouch for what it last reported.
  if (project.state === 'running' && machine && machine.state !== 'online') {
    return <Badge label="Was running" tone="inkSoft" icon="time" />;
  }
  const look = LOOKS[project.state];
  return <Badge {...look} tone={online ? look.tone : 'inkSoft'} />;
}
