import type { IconName } from '@/components/icon';
import { SCHEDULE_KINDS } from '@/features/schedules/lib/schedule';
import { TICKET_REMINDER_DAYS } from '@/features/tickets/lib/ticket';
import { PERMIT_REMINDER_DAYS } from '@/features/vehicles/lib/permit';
import type { Tone } from '@/theme/palettes';

import type { NotificationCategory } from './notification-preferences';

export interface CategoryDescription {
  category: NotificationCategory;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  /** Precedes the time of day. A category without one has no time to choose. */
  timeLabel?: string;
}

export const CATEGORY_SECTIONS: { title: string; categories: CategoryDescription[] }[] = [
  {
    title: 'Your car',
    categories: [
      {
        category: 'meter',
        title: 'Parking timers',
        subtitle: 'Before your time runs out',
        icon: 'timer',
        tone: 'accent',
        timeLabel: 'The evening before an early-morning move',
      },
      {
        category: 'tickets',
        title: 'Unpaid tickets',
        icon: 'receipt',
        tone: 'danger',
        timeLabel: `${TICKET_REMINDER_DAYS} days before they’re due`,
      },
      {
        category: 'permits',
        title: 'Permits',
        icon: 'card',
        tone: 'info',
        timeLabel: `${PERMIT_REMINDER_DAYS} days before they expire`,
      },
    ],
  },
  {
    title: 'Home and work',
    categories: (['alt_side', 'sweeping', 'garbage', 'recycling'] as const).map((category) => ({
      category,
      ...SCHEDULE_KINDS[category],
      timeLabel: 'The day before',
    })),
  },
  {
    title: 'Alerts',
    categories: [
      {
        category: 'alerts',
        title: 'Weather and city alerts',
        subtitle: 'Warnings, snow emergencies and street notices',
        icon: 'warning',
        tone: 'warning',
      },
    ],
  },
];
