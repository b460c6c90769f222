import { getErrorMessage } from '@/api/api-error';

import { useToast } from './toast';

/** Returns a function that shows `title` with the message of `error` that is written for users. */
export function useErrorToast(): (title: string, error: unknown) => void {
  const showToast = useToast();
  return (title, error) => showToast({ tone: 'danger', title, message: getErrorMessage(error) });
}
