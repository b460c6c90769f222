import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { formatShortDayTime } from '@/lib/format-time';
import type { Tone } from '@/theme/palettes';

import { getTimerState, type TimerState } from '../lib/timer-schedule';
import type { Timer } from '../lib/timers';
import { Countdown } from './countdown';
import { EndSheet } from './end-sheet';
import { ExtendSheet } from './extend-sheet';

const STATE_TONES: Record<TimerState, Tone> = {
  active: 'accent',
  reminded: 'warning',
  expired: 'danger',
};

interface TimerCardProps {
  timer: Timer;
  now: number;
  timeZone: string | undefined;
}

export function TimerCard({ timer, now, timeZone }: TimerCardProps) {
  const [openSheet, setOpenSheet] = useState<'extend' | 'end' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { session, startedAt, endsAt } = timer;
  const state = getTimerState(timer, now);
  const isMeter = session.kind === 'meter';
  const runningVerb = isMeter ? 'Ends' : 'Until';
  const endText = formatShortDayTime(endsAt, now, timeZone);

  return (
    <Card style={styles.card}>
      <Countdown
        // A new end reads the clock again, instead of waiting for the next tick.
        key={`${endsAt} ${state}`}
        startedAt={startedAt}
        endsAt={endsAt}
        tone={STATE_TONES[state]}
        caption={`${state === 'expired' ? 'Ended' : runningVerb} ${endText}`}
      />
      <Row isWrapping>
        <Button
          label={isMeter ? 'End' : 'I moved my car'}
          variant={isMeter ? 'outlined' : 'primary'}
          onPress={() => setOpenSheet('end')}
          style={styles.button}
        />
        {isMeter && (
          <Button
            label="Extend"
            icon="add"
            onPress={() => setOpenSheet('extend')}
            style={styles.button}
          />
        )}
      </Row>
      <Text variant="caption" align="center">
        {isMeter ? 'This is a reminder. It doesn’t pay the meter.' : 'Posted signs always apply.'}
      </Text>
      <ExtendSheet
        timer={timer}
        now={now}
        timeZone={timeZone}
        isOpen={openSheet === 'extend'}
        onClose={closeSheet}
      />
      <EndSheet timer={timer} isOpen={openSheet === 'end'} onClose={closeSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: 20 },
  button: { flexGrow: 1, flexBasis: 120 },
});
