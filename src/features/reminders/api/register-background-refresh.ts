import { registerBackgroundTask } from '@/services/native/background-task';
import type { Services } from '@/services/services';
import { getDataLayer } from '@/sync/data-layer';

import { runBackgroundRefresh } from './run-background-refresh';

/** Call it while the entry module loads: a background launch renders no component. */
export function registerBackgroundRefresh(services: Services): void {
  registerBackgroundTask(() => runBackgroundRefresh(getDataLayer(services), services.push));
}
