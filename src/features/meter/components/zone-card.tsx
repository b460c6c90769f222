import { useState } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { formatRate, formatZoneSide } from '@/features/zones/lib/describe-zone';
import { joinDetails } from '@/lib/text';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { useIsLargeText } from '@/lib/use-is-large-text';

import type { ZoneChoice } from '../hooks/use-zone-choice';
import { ZonePickerSheet } from './zone-picker-sheet';

function describeChoice({ zone, isSuggested, error }: ZoneChoice): string {
  if (zone) {
    const source = isSuggested ? 'Nearest' : null;
    return joinDetails(source, formatZoneSide(zone), formatRate(zone.ratePerHour));
  }
  return error
    ? 'Couldn’t load the block. The timer still works.'
    : 'Optional: adds rate and rules';
}

export function ZoneCard({ choice }: { choice: ZoneChoice }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactWidth();
  const actionLabel = (
    <Text variant="label" weight="semibold" color="accent">
      {choice.zone ? 'Change' : 'Choose'}
    </Text>
  );
  return (
    <>
      {choice.isLoading ? (
        <SkeletonList rowCount={1} />
      ) : (
        <ListGroup>
          <ListRow
            icon={isCompact ? undefined : 'location'}
            title={choice.zone?.name ?? 'No block chosen'}
            subtitle={describeChoice(choice)}
            onPress={() => setIsPickerOpen(true)}
            trailing={isLargeText ? null : actionLabel}
          >
            {isLargeText && actionLabel}
          </ListRow>
        </ListGroup>
      )}
      <ZonePickerSheet
        choice={choice}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
