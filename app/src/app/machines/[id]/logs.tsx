import { useLocalSearchParams } from 'expo-router';
import { LogsFallback } from '@/components/logs/LogsFallback';
import { LogsScreen } from '@/components/logs/LogsScreen';
import { useMachineDetail } from '@/fleet/queries';

export default function MachineLogsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMachineDetail(id);
  if (!query.data) return <LogsFallback query={query} subject="Mac" />;
  return <LogsScreen key={id} machineId={id} />;
}
