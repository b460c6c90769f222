import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/list-row';

interface ActionRowProps extends ComponentProps<typeof ListRow> {
  isPending?: boolean;
}

/** A row that runs an action in place, so it has no chevron. */
export function ActionRow({ isPending = false, ...rowProps }: ActionRowProps) {
  return (
    <ListRow
      {...rowProps}
      isDisabled={isPending}
      trailing={isPending ? <ActivityIndicator aria-label="Working" size={18} /> : null}
    />
  );
}
