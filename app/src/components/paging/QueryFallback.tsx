import { MESSAGES } from '@pomona/protocol';
import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import type { ApiError } from '@/services/api';
import { useOnline } from '@/stores/connection';

interface Props {
  query: { error: ApiError | null; refetch: () => unknown };
  /** What was asked for, to fit "This … is gone". */
  subject: string;
}

const leave = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Takes the place of data that is on its way, out of reach, gone or unreadable. */
export function QueryFallback({ query: { error, refetch }, subject }: Props) {
  const online = useOnline();
  if (error?.code === 'not_found') {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="inkSoft"
        title={`This ${subject} is gone`}
        message="It was removed, or is no longer shared with you."
        action={{ label: 'Go back', onPress: leave }}
      />
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="inkSoft"
        title={MESSAGES.noConnection}
        message={`This ${subject} isn’t saved on this device. It loads as soon as your server answers.`}
      />
    );
  }
  return error ? <ErrorState message={error.message} onRetry={refetch} /> : <Skeleton />;
}
