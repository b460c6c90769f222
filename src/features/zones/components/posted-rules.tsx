import type { IconName } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { joinDetails } from '@/lib/text';
import type { Tone } from '@/theme/palettes';

import type { Rule } from '../lib/rule-set';

const RULE_ICONS: Record<Rule['kind'], { icon: IconName; tone: Tone }> = {
  meter: { icon: 'cash-outline', tone: 'accent' },
  time_limit: { icon: 'hourglass-outline', tone: 'warning' },
  permit_only: { icon: 'card-outline', tone: 'danger' },
  no_parking: { icon: 'ban-outline', tone: 'danger' },
  sweeping: { icon: 'brush-outline', tone: 'warning' },
  alt_side: { icon: 'moon-outline', tone: 'accent' },
  unparsed: { icon: 'help-circle-outline', tone: 'warning' },
};

interface PostedRulesProps {
  rules: readonly Rule[];
  notes: readonly string[];
}

export function PostedRules({ rules, notes }: PostedRulesProps) {
  // The deadline quotes an unparsed sign, and a snow emergency rule has no sign until it is declared.
  const listedRules = rules.filter(
    (rule) => rule.kind !== 'unparsed' && (!rule.isSnowEmergency || rule.windows.length > 0),
  );
  if (listedRules.length + notes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{listedRules.length > 0 ? 'Rules on this side' : 'Good to know'}</SectionLabel>
      <ListGroup>
        {listedRules.map((rule) => (
          <ListRow
            key={rule.id}
            {...RULE_ICONS[rule.kind]}
            title={rule.description}
            subtitle={joinDetails(
              rule.scheduleText,
              rule.isTowAway && 'Tow-away zone',
              rule.permitArea !== null && `Except with an Area ${rule.permitArea} permit`,
              rule.isPartial && 'On part of this block',
            )}
          />
        ))}
        {notes.map((note) => (
          <ListRow key={note} icon="information-circle-outline" tone="neutral" title={note} />
        ))}
      </ListGroup>
    </>
  );
}
