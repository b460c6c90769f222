import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useNotificationPreferences } from '@/features/reminders/api/use-notification-preferences';
import { useNotificationPermission } from '@/features/reminders/hooks/use-notification-permission';
import { buildTimerReminders } from '@/features/reminders/lib/build-timer-reminders';
import { formatShortDayTime } from '@/lib/format-time';
import { openDirections } from '@/lib/open-directions';
import { HOUR_MS } from '@/lib/time-units';

import { describeSpot, getMoveReason } from '../lib/describe-timer';
import type { Timer } from '../lib/timers';

/** A rule that starts later than this after the timer's end is not worth a row. */
const RESTRICTION_HORIZON_MS = 12 * HOUR_MS;

interface TimerDetailsProps {
  timer: Timer;
  now: number;
  timeZone: string | undefined;
}

export function TimerDetails({ timer, now, timeZone }: TimerDetailsProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const permission = useNotificationPermission();
  const preference = useNotificationPreferences().getPreference('meter');
  const { restriction, endsAt } = timer;
  const { zoneId, zoneName, lat, lng } = timer.session;
  const formatInstant = (instant: number) => formatShortDayTime(instant, now, timeZone);
  const [nextTime, laterTime] = buildTimerReminders(timer, preference.time, timeZone)
    .map(({ fireAt }) => fireAt)
    .filter((fireAt) => fireAt > now)
    .sort((first, second) => first - second);
  const moveTime = timer.session.kind === 'deadline' ? endsAt : (restriction?.startsAt ?? Infinity);

  const directionsButton = lat !== null && lng !== null && (
    <IconButton
      icon="walk-outline"
      label="Walk back to the car"
      onPress={() =>
        openDirections({ lat, lng }, 'walking').catch(() =>
          showToast({ tone: 'danger', title: 'Couldn’t open a maps app' }),
        )
      }
    />
  );

  return (
    <ListGroup>
      <ListRow
        icon="location"
        title={zoneName ?? (directionsButton ? 'Where you started the timer' : 'No block chosen')}
        subtitle={describeSpot(timer)}
        onPress={zoneId ? () => navigation.navigate('ZoneDetail', { zoneId }) : undefined}
        action={directionsButton}
      />
      {nextTime && preference.enabled && permission?.status === 'granted' && (
        <ListRow
          icon="alarm"
          tone="success"
          title={`Reminder at ${formatInstant(nextTime)}`}
          subtitle={`${laterTime ? `Again at ${formatInstant(laterTime)} · ` : ''}Works offline`}
        />
      )}
      {moveTime < endsAt + RESTRICTION_HORIZON_MS && (
        <ListRow
          icon="warning"
          tone={moveTime < endsAt || moveTime <= now ? 'danger' : 'warning'}
          title={moveTime <= now ? 'Move your car now' : `Move by ${formatInstant(moveTime)}`}
          subtitle={getMoveReason(timer)}
        />
      )}
    </ListGroup>
  );
}
