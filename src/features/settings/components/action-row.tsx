import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/list-row';
import { useTheme } from '@/theme/use-theme';

interface ActionRowProps extends ComponentProps<typeof ListRow> {
  isPending?: boolean;
}

/** A row that runs an action in place, so it has no chevron. */
export function ActionRow({ isPending = false, ...rowProps }: ActionRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      isDisabled={isPending}
      trailing={isPending ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : null}
    />
  );
}
