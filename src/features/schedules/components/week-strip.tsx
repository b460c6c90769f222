import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { capitalizeFirst } from '@/lib/text';
import { createStyles } from '@/theme/create-styles';

import type { WeekDay } from '../lib/build-week';
import { SCHEDULE_KINDS } from '../lib/schedule';

/** Seven columns must fit a 320 dp screen. */
const MAX_FONT_SCALE = 1.2;

function describeDay({ date, side, kinds }: WeekDay): string {
  const events = [side && `${side} side`, ...kinds.map((kind) => SCHEDULE_KINDS[kind].title)];
  return `${formatDate(date, 'long')}: ${events.filter(Boolean).join(', ') || 'nothing scheduled'}`;
}

export function WeekStrip({ days }: { days: readonly WeekDay[] }) {
  const styles = useStyles();
  const hasSides = days.some(({ side }) => side !== null);

  return (
    <Card aria-label="Next 7 days" isPadded={false} style={styles.strip}>
      {days.map((day, index) => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={describeDay(day)}
          style={[styles.day, index === 0 && styles.today]}
        >
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDate(day.date, 'weekday')}
          </Text>
          <Text
            variant="bodyStrong"
            weight="bold"
            color={index === 0 ? 'accent' : 'text'}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(day.date.slice(-2))}
          </Text>
          {hasSides && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {day.side ? capitalizeFirst(day.side) : '–'}
            </Text>
          )}
          <View style={styles.icons}>
            {day.kinds.map((kind) => (
              <Icon
                key={kind}
                name={SCHEDULE_KINDS[kind].icon}
                color={SCHEDULE_KINDS[kind].tone}
                size={14}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ radii, tones }) => ({
  strip: { flexDirection: 'row', padding: 6 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.md },
  today: { backgroundColor: tones.accent.fill },
  icons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1, marginTop: 2 },
}));
