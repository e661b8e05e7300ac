import { useLocalSearchParams } from 'expo-router';
import { LogsScreen } from '@/components/logs/LogsScreen';

export default function MachineLogsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LogsScreen key={id} machineId={id} />;
}
