import { createStyles } from '@/theme/create-styles';

import { type Action, Button } from './button';
import type { IconName } from './icon';

/** The floating main action. Pass it as the `fab` of a `Screen` or `ListScreen`. */
export function Fab({ icon = 'add', ...action }: Action & { icon?: IconName }) {
  const styles = useStyles();
  return <Button {...action} icon={icon} style={styles.fab} />;
}

const useStyles = createStyles(({ radii, shadows }) => ({
  fab: {
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
}));
