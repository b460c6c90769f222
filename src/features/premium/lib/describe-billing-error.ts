import { ApiError } from '@/api/api-error';

/** A billing action calls the server and the store, so any other error is the store's. */
export function describeBillingError(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Can’t reach the store. Check your connection and try again.';
}
