import { View } from 'react-native';

import { PressableScale } from '@/components/pressable-scale';
import { createStyles } from '@/theme/create-styles';

interface CameraShutterProps {
  onPress(): void;
  isDisabled?: boolean;
}

export function CameraShutter({ onPress, isDisabled }: CameraShutterProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label="Capture photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  ring: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
