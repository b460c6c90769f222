import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { Button } from '@/components/button';
import { FilterChips } from '@/components/filter-chips';
import { Screen } from '@/components/screen';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { formatShortDayTime } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import type { TabParamList } from '@/navigation/routes';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';
import { SyncBadge } from '@/sync/components/sync-badge';

import { useMeterSessions } from '../api/use-meter-sessions';
import { StartForm } from '../components/start-form';
import { TimerCard } from '../components/timer-card';
import { TimerDetails } from '../components/timer-details';
import { useTimerActions } from '../hooks/use-timer-actions';
import { useTimers } from '../hooks/use-timers';

export function ParkScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Park'>) {
  const { zoneId, sessionId, isAnotherCar = false } = route.params ?? {};
  const { timers, now, timeZone } = useTimers();
  const { refetch } = useMeterSessions();
  const { discardTimer } = useTimerActions();
  const timer = timers.find(({ session }) => session.id === sessionId) ?? timers[0];
  const showTimer = (id?: string) => navigation.replaceParams({ sessionId: id });

  if (!timer || zoneId || isAnotherCar) {
    return (
      <StartForm
        key={zoneId}
        zoneId={zoneId}
        isAnotherCar={isAnotherCar}
        onStarted={showTimer}
        onCancel={timer && (() => showTimer())}
      />
    );
  }

  const { session, vehicle, state } = timer;
  const expiredTitle = session.kind === 'meter' ? 'Meter expired' : 'Time to move';
  return (
    <Screen
      overline={vehicle && joinDetails(vehicle.nickname, vehicle.plate)}
      title={state === 'expired' ? expiredTitle : 'You’re parked'}
      onRefresh={refetch}
    >
      {timers.length > 1 && (
        <FilterChips<string>
          label="Parked cars"
          options={timers.map((option) => ({
            value: option.session.id,
            label: joinDetails(
              option.vehicle?.nickname ?? 'Other car',
              option.state === 'expired'
                ? 'Expired'
                : formatShortDayTime(option.endsAt, now, timeZone),
            ),
          }))}
          value={session.id}
          onChange={showTimer}
        />
      )}
      <ReminderStatus category="meter" />
      <RejectedWriteNotice sync={session.sync} onDiscard={() => discardTimer(session)} />
      <TimerCard key={session.id} timer={timer} now={now} timeZone={timeZone} />
      <SyncBadge sync={session.sync} />
      <TimerDetails timer={timer} now={now} timeZone={timeZone} />
      {timer.zone && <DataStatusBanner zones={{ zoneIds: [timer.zone.id] }} />}
      <Button
        label="Park another car"
        icon="add"
        variant="text"
        onPress={() => navigation.replaceParams({ isAnotherCar: true })}
      />
    </Screen>
  );
}
