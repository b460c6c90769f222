import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsLargeText } from '@/lib/use-is-large-text';
import { createStyles } from '@/theme/create-styles';
import type { ColorName, Tone } from '@/theme/palettes';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

export interface ListRowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  isDisabled?: boolean;
  'aria-label'?: string;
}

interface ListRowProps
  extends ListRowContentProps, Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> {
  titleColor?: ColorName;
  value?: string;
  /** Non-interactive content. It replaces the chevron. */
  trailing?: ReactNode;
  /** A separate control. It is a sibling of the pressable area, so screen readers reach both. */
  action?: ReactNode;
  onPress?(): void;
  /** Content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  onPress,
  isDisabled,
  children,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasChevron = !!onPress && trailing === undefined && !action;
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
      {!!value && (
        <Text variant="small" color="caption" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="caption" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <TouchableRipple
          role="button"
          {...pressableProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.row, isDisabled && styles.disabled]}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View testID={pressableProps.testID} style={styles.row}>
          {content}
        </View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.sm,
    paddingRight: spacing.sm,
  },
}));
