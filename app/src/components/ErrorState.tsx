import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: Props) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
