import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { useOnline } from '@/stores/connection';

interface Props {
  query: { error: Error | null; refetch: () => unknown };
}

/** Takes the place of one section's data, on a screen that has the rest. */
export function SectionFallback({ query: { error, refetch } }: Props) {
  if (!useOnline()) {
    return (
      <Notice tone="inkSoft" icon="cloud-offline-outline">
        This loads as soon as your server answers.
      </Notice>
    );
  }
  if (!error) return <Skeleton rows={1} />;
  return (
    <Notice tone="bad" action={{ label: 'Try again', onPress: refetch }}>
      {error.message}
    </Notice>
  );
}
