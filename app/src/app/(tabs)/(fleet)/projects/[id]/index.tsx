import { useLocalSearchParams } from 'expo-router';
import { ProjectScreen } from '@/components/projects/ProjectScreen';

export default function ProjectRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectScreen key={id} id={id} />;
}
