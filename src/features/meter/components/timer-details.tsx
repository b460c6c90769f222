import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useOpenDirections } from '@/components/use-open-directions';
import { useNotificationPreferences } from '@/features/reminders/api/use-notification-preferences';
import { useNotificationPermission } from '@/features/reminders/hooks/use-notification-permission';
import { buildTimerReminders } from '@/features/reminders/lib/build-timer-reminders';
import { formatShortDayTime } from '@/lib/format-time';
import { canNotify } from '@/services/push';

import { describeMoveWarning, describeSpot } from '../lib/describe-timer';
import type { Timer } from '../lib/timers';

interface TimerDetailsProps {
  timer: Timer;
  now: number;
  timeZone: string | undefined;
}

export function TimerDetails({ timer, now, timeZone }: TimerDetailsProps) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const permission = useNotificationPermission();
  const preference = useNotificationPreferences().getPreference('meter');
  const { zoneId, zoneName, lat, lng } = timer.session;
  const formatInstant = (instant: number) => formatShortDayTime(instant, now, timeZone);
  const [nextTime, laterTime] = buildTimerReminders(timer, preference.time, timeZone)
    .map(({ fireAt }) => fireAt)
    .filter((fireAt) => fireAt > now)
    .sort((first, second) => first - second);
  const warning = describeMoveWarning(timer, now, timeZone);

  const directionsButton = lat !== null && lng !== null && (
    <IconButton
      icon="walk-outline"
      label="Walk back to the car"
      onPress={() => openDirections({ lat, lng }, 'walking')}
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
      {nextTime && preference.enabled && canNotify(permission, 'parking') && (
        <ListRow
          icon="alarm"
          tone="success"
          title={`Reminder at ${formatInstant(nextTime)}`}
          subtitle={`${laterTime ? `Again at ${formatInstant(laterTime)} · ` : ''}Works offline`}
        />
      )}
      {warning && <ListRow icon="warning" {...warning} />}
      {timer.hasUnknownRules && (
        <ListRow
          icon="help-circle"
          tone="warning"
          title="Check the sign"
          subtitle="It may make you move sooner"
        />
      )}
    </ListGroup>
  );
}
