import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, listMonthDates, listMonthStarts } from '@/lib/calendar-month';
import { toUtcDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';
import { sizes, spacing } from '@/theme/metrics';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { PickerCell } from './picker-cell';
import { PressableScale } from './pressable-scale';
import { Row } from './row';
import { Text } from './text';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const WEEKDAY_ROW_HEIGHT = 28;

interface CalendarProps {
  /** `YYYY-MM-DD`, or an empty string for no date. */
  value: string;
  today: string;
  onChange(date: string): void;
}

/** The days of one month. Its title opens the months of the year, for a distant date. */
export function Calendar({ value, today, onChange }: CalendarProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(value || today));
  const [isYearShown, setIsYearShown] = useState(false);
  const page = isYearShown
    ? { title: monthStart.slice(0, 4), unit: 'year', monthCount: 12 }
    : { title: formatDate(monthStart, 'monthYear'), unit: 'month', monthCount: 1 };

  function showMonth(nextMonthStart: string) {
    setMonthStart(nextMonthStart);
    setIsYearShown(false);
  }

  return (
    <View style={styles.calendar}>
      <Row gap="xs" style={styles.header}>
        <PressableScale
          aria-expanded={isYearShown}
          onPress={() => setIsYearShown(!isYearShown)}
          style={styles.title}
        >
          <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3} aria-live="polite">
            {page.title}
          </Text>
          <Icon name={isYearShown ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </PressableScale>
        <IconButton
          icon="chevron-back"
          label={`Previous ${page.unit}`}
          onPress={() => setMonthStart(getMonthStart(monthStart, -page.monthCount))}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${page.unit}`}
          onPress={() => setMonthStart(getMonthStart(monthStart, page.monthCount))}
        />
      </Row>
      {isYearShown ? (
        <MonthGrid monthStart={monthStart} onChange={showMonth} />
      ) : (
        <DayGrid monthStart={monthStart} value={value} today={today} onChange={onChange} />
      )}
    </View>
  );
}

function DayGrid({ monthStart, value, today, onChange }: CalendarProps & { monthStart: string }) {
  const firstColumnIndex = toUtcDate(monthStart).getUTCDay();
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        <View style={{ width: `${(firstColumnIndex / 7) * 100}%` }} />
        {listMonthDates(monthStart).map((date, index) => (
          <PickerCell
            key={date}
            text={String(index + 1)}
            label={formatDate(date, 'long')}
            columnCount={7}
            isSelected={date === value}
            isMarked={date === today}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </>
  );
}

function MonthGrid({ monthStart, onChange }: { monthStart: string; onChange(date: string): void }) {
  return (
    <View role="radiogroup" aria-label="Month" style={[styles.grid, styles.months]}>
      {listMonthStarts(monthStart).map((date) => (
        <PickerCell
          key={date}
          text={formatDate(date, 'month')}
          label={formatDate(date, 'monthYear')}
          columnCount={3}
          isSelected={date === monthStart}
          onPress={() => onChange(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height fits the header and six weeks, so the arrows stay in place from month to month.
  calendar: { height: 7 * sizes.touchTarget + WEEKDAY_ROW_HEIGHT },
  header: { paddingLeft: spacing.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
  },
  weekdays: { flexDirection: 'row', alignItems: 'center', height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  months: { flex: 1, alignContent: 'space-evenly', paddingHorizontal: spacing.md },
});
