import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { createStyles } from '@/theme/create-styles';

import { type Action, Button } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';

/** The floating main action. Pass it as the `fab` of a `Screen` or `ListScreen`. */
export function Fab({ icon = 'add', ...action }: Action & { icon?: IconName }) {
  const styles = useStyles();
  // The label would cover most of the row behind it.
  if (useIsCompactWidth()) {
    return (
      <IconButton {...action} icon={icon} color="onPrimary" size={28} style={styles.iconOnly} />
    );
  }
  return <Button {...action} icon={icon} style={styles.fab} />;
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  fab: {
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  iconOnly: {
    width: 56,
    height: 56,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
