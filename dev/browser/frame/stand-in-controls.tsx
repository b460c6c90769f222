import type { Point } from '@/lib/geometry';

import { DEFAULT_POSITION } from '../../fakes/location';
import { readPreviewSettings } from '../preview-settings';
import { browserTokenStorage } from '../token-storage';
import { ControlGroup } from './control-group';
import { NotificationLog } from './notification-log';

const EAST_SIDE_POSITION = { lat: 43.08045, lng: -89.37815 };
const CHICAGO_POSITION = { lat: 41.8781, lng: -87.6298 };

function postDevRoute(path: string, body: object = {}): Promise<Response> {
  return fetch(`${readPreviewSettings().apiUrl}/dev/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function StandInControls({ appWindow }: { appWindow: Window }) {
  const { billing, location, push, setOffline } = appWindow.evenside;

  async function signIn(email: string) {
    const response = await postDevRoute('token', { email });
    await browserTokenStorage.save((await response.json()).token);
    appWindow.location.reload();
  }

  function reinstall() {
    localStorage.clear();
    appWindow.location.assign('/');
  }

  function setPosition(position: Point) {
    location.setPermission('granted');
    location.setPosition(position);
  }

  return (
    <>
      <ControlGroup
        title="Sign in as"
        actions={{
          Driver: () => signIn('driver@example.test'),
          Premium: () => signIn('premium@example.test'),
          Moderator: () => signIn('moderator@example.test'),
          'Fresh install': reinstall,
        }}
      />
      <ControlGroup
        title="Location"
        actions={{
          Downtown: () => setPosition(DEFAULT_POSITION),
          'East side': () => setPosition(EAST_SIDE_POSITION),
          Chicago: () => setPosition(CHICAGO_POSITION),
          Denied: () => location.setPermission('denied'),
        }}
      />
      <ControlGroup
        title="Connection"
        initialLabel={readPreviewSettings().isOffline ? 'Offline' : 'Online'}
        actions={{ Online: () => setOffline(false), Offline: () => setOffline(true) }}
      />
      <ControlGroup
        title="Alerts"
        actions={{
          'Severe weather': () => postDevRoute('alerts/severe-weather'),
          'Snow emergency': () => postDevRoute('alerts/snow-emergency'),
          'All clear': () => postDevRoute('alerts/all-clear'),
        }}
      />
      <ControlGroup
        title="Purchase result"
        initialLabel="Approve"
        actions={{
          Approve: () => billing.setPurchaseStatus('purchased'),
          Decline: () => billing.setPurchaseStatus('declined'),
        }}
      />
      <NotificationLog push={push} />
    </>
  );
}
