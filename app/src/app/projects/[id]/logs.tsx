import { useLocalSearchParams } from 'expo-router';
import { LogsFallback } from '@/components/logs/LogsFallback';
import { LogsScreen } from '@/components/logs/LogsScreen';
import { useProject } from '@/projects/queries';

export default function ProjectLogsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProject(id);
  if (!query.data) return <LogsFallback query={query} subject="project" />;
  return <LogsScreen key={id} machineId={query.data.machineId} project={query.data} />;
}
