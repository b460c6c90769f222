import type { Profile } from '@/features/auth/api/use-profile';
import type { History, HistoryMonth } from '@/features/history/api/use-history';

import { TEST_ACCOUNT_ID } from './render-app';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: TEST_ACCOUNT_ID,
    email: 'pat@example.test',
    displayName: null,
    role: 'user',
    theme: 'system',
    isPremium: false,
    premiumUntil: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...fields,
  };
}

function buildMonth(month: string, fields: Partial<HistoryMonth> = {}): HistoryMonth {
  return {
    month,
    sessionCount: 2,
    parkedMinutes: 150,
    meterSpend: 4.5,
    ticketCount: 1,
    ticketSpend: 35,
    ...fields,
  };
}

export function buildHistory(fields: Partial<History> = {}): History {
  return {
    startDate: '2026-12-12',
    hasOlderRecords: true,
    months: [
      buildMonth('2026-12-01', { ticketCount: 0, ticketSpend: 0 }),
      buildMonth('2027-01-01'),
    ],
    items: [],
    nextCursor: null,
    ...fields,
  };
}
