import { useLocalSearchParams } from 'expo-router';
import { AlertScreen } from '@/components/alerts/AlertScreen';

export default function AlertRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertScreen key={id} id={id} />;
}
