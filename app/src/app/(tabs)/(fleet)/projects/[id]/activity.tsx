import { useLocalSearchParams } from 'expo-router';
import { ActivityScreen } from '@/components/activity/ActivityScreen';
import { useProject } from '@/projects/queries';

export default function ProjectActivityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useProject(id).data?.name;
  return (
    <ActivityScreen
      projectId={id}
      subject={name ?? 'this project'}
      back={{ label: name ?? 'Project', href: `/projects/${id}` }}
    />
  );
}
