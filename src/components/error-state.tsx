import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  /** Its message is shown as the cause, so it must be written for users. */
  error: Error | string | null;
  onRetry(): void;
}

export function ErrorState({ title = 'Couldn’t load this', error, onRetry }: ErrorStateProps) {
  const cause = typeof error === 'string' ? error : error?.message;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={title}
      message={cause || 'Check your connection and try again.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
