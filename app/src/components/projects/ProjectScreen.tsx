import type { Project } from '@pomona/protocol';
import { router } from 'expo-router';
import { RecentActivity } from '@/components/activity/RecentActivity';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ActionBar } from '@/components/commands/ActionBar';
import { Obstacle } from '@/components/commands/Obstacle';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { LastLines } from '@/components/logs/LastLines';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatStrip } from '@/components/StatStrip';
import { Text } from '@/components/Text';
import { useMachine } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { useProject } from '@/projects/queries';
import { describeLastChange, uptimeOf } from '@/projects/wording';
import { refresh } from '@/services/refresh';
import { PortHolders } from './PortHolders';
import { ProjectBadge } from './ProjectBadge';

const NONE = '–';

export function ProjectScreen({ id }: { id: string }) {
  const query = useProject(id);
  const project = query.data;
  const machine = useMachine(project?.machineId);

  return (
    <Screen
      title={project?.name ?? 'Project'}
      subtitle={project && machine && <Whereabouts project={project} machineName={machine.name} />}
      accessory={project && <ProjectBadge project={project} />}
      back={
        machine
          ? { label: machine.name, href: `/machines/${machine.id}` }
          : { label: 'Fleet', href: '/' }
      }
      onRefresh={refresh}
    >
      {project && <OfflineBanner />}
      {project ? <Details project={project} /> : <QueryFallback query={query} subject="project" />}
    </Screen>
  );
}

function Details({ project }: { project: Project }) {
  return (
    <>
      <ActionBar
        machineId={project.machineId}
        project={project}
        actions={[
          { kind: 'start_project', label: 'Start', icon: 'play', variant: 'primary' },
          { kind: 'stop_project', label: 'Stop', icon: 'stop', variant: 'danger' },
          { kind: 'restart_project', label: 'Restart', icon: 'refresh' },
        ]}
      >
        <Button
          icon="terminal-outline"
          label="Logs"
          onPress={() => router.push(`/projects/${project.id}/logs`)}
        />
      </ActionBar>
      {(project.state === 'starting' || project.state === 'stopping') && (
        <Obstacle reason={`Its actions return once it has finished ${project.state}.`} />
      )}
      <PortHolders project={project} />
      <Vitals project={project} />
      <Section title="Command">
        <Card>
          <Text mono selectable>
            {project.commandLine}
          </Text>
          {project.cwd ? (
            <Text variant="code" tone="inkSoft" selectable>
              {project.cwd}
            </Text>
          ) : null}
        </Card>
      </Section>
      <LastLines project={project} />
      <RecentActivity scope={{ projectId: project.id }} />
    </>
  );
}

function Whereabouts({ project, machineName }: { project: Project; machineName: string }) {
  const change = useTicking((now) => describeLastChange(project, now));
  return change ? `On ${machineName} · ${change}` : `On ${machineName}`;
}

function Vitals({ project }: { project: Project }) {
  const machine = useMachine(project.machineId);
  const uptime = useTicking((now) => uptimeOf(project, machine, now));
  return (
    <StatStrip
      stats={[
        {
          label: 'Last exit code',
          value: project.lastExitCode ?? NONE,
          tone: project.state === 'crashed' ? 'bad' : undefined,
        },
        ...(project.pid === null ? [] : [{ label: 'PID', value: project.pid }]),
        { label: 'Uptime', value: uptime ?? NONE },
        { label: 'Ports', value: project.ports.join(', ') || NONE },
      ]}
    />
  );
}
