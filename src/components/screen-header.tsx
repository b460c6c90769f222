import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useNavigateBack } from './use-navigate-back';

export interface ScreenHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
  /** Defaults to true on a stack screen and false on a tab screen. */
  hasBackButton?: boolean;
}

export function ScreenHeader({ title, overline, actions, hasBackButton }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const isBackVisible = hasBackButton ?? navigation?.getState()?.type === 'stack';
  const navigateBack = useNavigateBack();

  return (
    <View style={styles.header}>
      {isBackVisible && (
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} style={styles.back} />
      )}
      <View style={styles.titles}>
        {!!overline && (
          <Text variant="overline" numberOfLines={2}>
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm },
}));
