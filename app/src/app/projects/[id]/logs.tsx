import { useLocalSearchParams } from 'expo-router';
import { LogsScreen } from '@/components/logs/LogsScreen';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import { useProject } from '@/projects/queries';

export default function ProjectLogsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProject(id);
  const project = query.data;
  if (project) return <LogsScreen key={id} machineId={project.machineId} project={project} />;
  return (
    <Screen title="Logs" back={{ label: 'Fleet', href: '/' }}>
      <QueryFallback query={query} subject="project" />
    </Screen>
  );
}
