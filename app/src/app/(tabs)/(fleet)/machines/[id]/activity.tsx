import { useLocalSearchParams } from 'expo-router';
import { ActivityScreen } from '@/components/activity/ActivityScreen';
import { useMachine } from '@/fleet/queries';

export default function MachineActivityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useMachine(id)?.name;
  return (
    <ActivityScreen
      machineId={id}
      subject={name ?? 'this Mac'}
      back={{ label: name ?? 'Mac', href: `/machines/${id}` }}
    />
  );
}
