import { Banner } from '@/components/banner';

import type { CityDeadlineContext } from '../hooks/use-deadline-context';
import { findPermit } from '../lib/apply-permits';
import { buildTimeline } from '../lib/build-timeline';
import { getZoneRules, type ParkingDeadline } from '../lib/get-parking-deadline';
import type { Zone } from '../lib/zone';
import { DeadlineHeadline } from './deadline-headline';
import { DeadlineTimeline } from './deadline-timeline';

interface DeadlineSummaryProps {
  zone: Zone;
  deadline: ParkingDeadline;
  context: CityDeadlineContext;
}

export function DeadlineSummary({ zone, deadline, context }: DeadlineSummaryProps) {
  const rules = getZoneRules(zone, context.ruleSet);
  const [permit] = rules.flatMap((rule) => findPermit(rule, context.permits, context.now) ?? []);

  const segments = buildTimeline(zone, context);
  const hasTimeline =
    zone.kind === 'curb' && !zone.isRetired && segments.some(({ kind }) => kind !== 'unknown');

  return (
    <>
      <DeadlineHeadline deadline={deadline} clock={context} />
      {rules
        .filter((rule) => rule.kind === 'unparsed')
        .map((rule) => (
          <Banner key={rule.id} tone="warning" title="The sign says" message={rule.description} />
        ))}
      {hasTimeline && <DeadlineTimeline segments={segments} timeZone={context.timeZone} />}
      {permit && (
        <Banner
          tone="success"
          icon="card-outline"
          title="Your permit applies"
          message={`This time is for ${permit.vehicleName ?? 'the car with the permit'}. Other cars follow the posted rules.`}
        />
      )}
    </>
  );
}
