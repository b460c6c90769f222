import { AttributeTile } from '@/components/attribute-tile';
import { Banner } from '@/components/banner';
import { TileGrid } from '@/components/tile-grid';
import { useRules } from '@/features/zones/api/use-rules';
import type { Restriction } from '@/features/zones/lib/get-parking-deadline';
import { formatMoney } from '@/lib/format-number';
import { formatShortDayTime } from '@/lib/format-time';
import { MINUTE_MS } from '@/lib/time-units';

import { getMoveReason } from '../lib/describe-timer';
import { type CostSources, estimateCost } from '../lib/estimate-cost';

interface EstimateProps {
  expiresAt: number;
  now: number;
  timeZone: string | undefined;
}

interface PaymentEstimateProps extends EstimateProps, Omit<CostSources, 'ruleSet'> {
  /** The time being bought, which ends at `expiresAt`. */
  minutes: number;
}

function formatCost(cost: number | null): string {
  if (cost === null) return 'Not listed';
  return cost === 0 ? 'Free' : formatMoney(cost);
}

export function PaymentEstimate({
  minutes,
  zone,
  ratePerHour,
  expiresAt,
  now,
  timeZone,
}: PaymentEstimateProps) {
  const { data: ruleSet } = useRules();
  const stay = { startsAt: expiresAt - minutes * MINUTE_MS, endsAt: expiresAt };
  const cost = estimateCost(stay, { ratePerHour, zone, ruleSet });
  return (
    <TileGrid>
      <AttributeTile
        icon="time-outline"
        label="Ends"
        value={formatShortDayTime(expiresAt, now, timeZone)}
      />
      <AttributeTile icon="cash-outline" label="Est. cost" value={formatCost(cost)} />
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
