import { AttributeTile } from '@/components/attribute-tile';
import { Banner } from '@/components/banner';
import { TileGrid } from '@/components/tile-grid';
import type { Restriction } from '@/features/zones/lib/get-parking-deadline';
import { formatMoney } from '@/lib/format-number';
import { formatShortDayTime } from '@/lib/format-time';

import { getMoveReason } from '../lib/describe-timer';
import { estimateCost } from '../lib/session-input';

interface EstimateProps {
  expiresAt: number;
  now: number;
  timeZone: string | undefined;
}

export function PaymentEstimate({
  minutes,
  ratePerHour,
  expiresAt,
  now,
  timeZone,
}: EstimateProps & { minutes: number; ratePerHour: number | null | undefined }) {
  const cost = estimateCost(ratePerHour, minutes);
  const missingCostText = ratePerHour === 0 ? 'Free' : 'Not listed';
  return (
    <TileGrid>
      <AttributeTile
        icon="time-outline"
        label="Ends"
        value={formatShortDayTime(expiresAt, now, timeZone)}
      />
      <AttributeTile
        icon="cash-outline"
        label="Est. cost"
        value={cost === null ? missingCostText : formatMoney(cost)}
      />
    </TileGrid>
  );
}

/** Renders nothing unless `expiresAt` is past the start of `restriction`. */
export function PastDeadlineWarning({
  restriction,
  expiresAt,
  now,
  timeZone,
}: EstimateProps & { restriction: Restriction | null | undefined }) {
  if (!restriction || restriction.startsAt >= expiresAt) return null;
  const reason = getMoveReason(restriction);
  if (restriction.startsAt <= now) {
    return (
      <Banner
        tone="danger"
        title="You can’t stay here now"
        message={`${reason}. Paying the meter doesn’t change that.`}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={`You must move by ${formatShortDayTime(restriction.startsAt, now, timeZone)}`}
      message={`${reason}. That’s before this timer ends, so we’ll add a reminder.`}
    />
  );
}
