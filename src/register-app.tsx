import { registerRootComponent } from 'expo';

import { App } from '@/app';
import { registerBackgroundRefresh } from '@/features/reminders/api/register-background-refresh';
import type { Services } from '@/services/services';

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  registerBackgroundRefresh(services);
  registerRootComponent(() => <App services={services} />);
}
