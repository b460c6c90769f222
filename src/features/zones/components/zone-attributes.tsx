import { AttributeTile } from '@/components/attribute-tile';
import { TileGrid } from '@/components/tile-grid';

import type { CityDeadlineContext } from '../hooks/use-deadline-context';
import {
  describeAlternateSide,
  describeRate,
  describeSweeping,
  describeTimeLimit,
} from '../lib/describe-attributes';
import { getZoneRules, type ParkingDeadline } from '../lib/get-parking-deadline';
import type { Zone } from '../lib/zone';

interface ZoneAttributesProps {
  zone: Zone;
  deadline: ParkingDeadline;
  context: CityDeadlineContext;
  seasonText: string;
}

export function ZoneAttributes({ zone, deadline, context, seasonText }: ZoneAttributesProps) {
  const rules = getZoneRules(zone, context.ruleSet);
  // A rule that is missing, or has no windows left, would read as "None today".
  const areRulesCurrent =
    rules.length === zone.ruleIds.length && context.now < context.ruleSet.validUntil;
  const hasStreetSchedule = zone.kind === 'curb' && areRulesCurrent;
  return (
    <TileGrid>
      <AttributeTile
        icon="cash-outline"
        label="Rate"
        {...describeRate(zone, rules, deadline, context)}
      />
      <AttributeTile
        icon="hourglass-outline"
        label="Time limit"
        {...describeTimeLimit(zone, deadline, context.maxParkingHours)}
      />
      {hasStreetSchedule && (
        <AttributeTile
          icon="brush-outline"
          label="Sweeping"
          {...describeSweeping(rules, context)}
        />
      )}
      {hasStreetSchedule && (
        <AttributeTile
          icon="moon-outline"
          label="Alternate side"
          {...describeAlternateSide(zone, rules, seasonText, context)}
        />
      )}
    </TileGrid>
  );
}
