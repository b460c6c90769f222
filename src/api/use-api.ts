import { useBackend } from './backend-context';
import type { ApiClient } from './client';

export function useApi(): ApiClient {
  return useBackend().api;
}
