import { useLocalSearchParams } from 'expo-router';
import { ThreadScreen } from '@/components/chat/ThreadScreen';

export default function ThreadRoute() {
  const { id, machineId } = useLocalSearchParams<{ id: string; machineId?: string }>();
  return <ThreadScreen id={id} machineId={machineId} />;
}
