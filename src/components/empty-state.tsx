import { View } from 'react-native';

import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';
import type { Tone } from '@/theme/palettes';

import { type Action, Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <Text variant="subhead" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color="caption" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.inputBorder, 0.55),
    backgroundColor: applyOpacity(colors.card, 0.6),
  },
  texts: { gap: spacing.xs, maxWidth: 320 },
  action: { paddingHorizontal: spacing.xl },
}));
