import { useSyncExternalStore } from 'react';

import type { FakePushService } from '../../fakes/push';

const MAX_ROW_COUNT = 4;

export function NotificationLog({ push }: { push: FakePushService }) {
  const { scheduled, delivered } = useSyncExternalStore(push.subscribe, push.getState);
  return (
    <section>
      <h2>Delivered notifications ({delivered.length})</h2>
      {delivered.slice(-MAX_ROW_COUNT).map(({ id, title, body }) => (
        <p key={id}>
          <button onClick={() => push.tap(id)}>Tap</button>
          <strong>{title}</strong> {body}
        </p>
      ))}
      <h2>Scheduled notifications ({scheduled.length})</h2>
      {scheduled.slice(0, MAX_ROW_COUNT).map(({ id, title, fireAt }) => (
        <p key={id}>
          <button onClick={() => push.fire(id)}>Fire</button>
          <strong>{title}</strong> {new Date(fireAt).toLocaleString()}
        </p>
      ))}
    </section>
  );
}
