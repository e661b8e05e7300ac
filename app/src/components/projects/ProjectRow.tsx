import type { Project } from '@pomona/protocol';
import { router } from 'expo-router';
import { Row } from '@/components/Row';
import { useMachine } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { summarizeProject } from '@/projects/wording';
import { ProjectBadge } from './ProjectBadge';

export function ProjectRow({ project }: { project: Project }) {
  const machine = useMachine(project.machineId);
  const summary = useTicking((now) => summarizeProject(project, machine, now));
  return (
    <Row
      title={project.name}
      subtitle={summary}
      aside={<ProjectBadge project={project} />}
      onPress={() => router.push(`/projects/${project.id}`)}
    />
  );
}
