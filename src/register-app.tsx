import { registerRootComponent } from 'expo';

import { App } from '@/app';
import type { Services } from '@/services/services';

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
