import { StyleSheet, View } from 'react-native';

import { Donut } from '@/components/donut';
import { Text } from '@/components/text';
import { formatCountdown, formatDuration } from '@/lib/format-duration';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time-units';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { useNow } from '@/lib/use-now';
import type { Tone } from '@/theme/palettes';

const RING_SIZE = 212;
// The text has to fit inside the ring.
const MAX_FONT_SCALE = 1.1;

interface CountdownProps {
  startedAt: number;
  endsAt: number;
  caption: string;
  tone: Tone;
}

/** The only component on its screen that renders every second. */
export function Countdown({ startedAt, endsAt, caption, tone }: CountdownProps) {
  const remainingMs = Math.min(endsAt - useNow(SECOND_MS), endsAt - startedAt);
  const isExpired = remainingMs <= 0;
  const label = isExpired
    ? 'No time left'
    : `${formatDuration(Math.ceil(remainingMs / MINUTE_MS), 'long')} left`;

  const isLargeText = useIsLargeText();
  return (
    <>
      <Donut
        size={RING_SIZE}
        tone={tone}
        progress={isExpired ? 1 : remainingMs / (endsAt - startedAt)}
      >
        <View accessible role="timer" aria-label={`${label}. ${caption}`} style={styles.texts}>
          <Text
            variant={remainingMs > HOUR_MS - SECOND_MS ? 'display' : 'timer'}
            color={isExpired ? 'danger' : 'text'}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatCountdown(remainingMs)}
          </Text>
          {!isLargeText && (
            <Text variant="overline" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {caption}
            </Text>
          )}
        </View>
      </Donut>
      {isLargeText && (
        <Text aria-hidden variant="bodyStrong" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { alignItems: 'center', maxWidth: 164, gap: 2 } });
