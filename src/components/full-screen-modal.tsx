import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { ScreenHeader } from './screen-header';

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.page, padding]}>
        <ScreenHeader
          title={title}
          hasBackButton={false}
          actions={<IconButton icon="close" label="Close" variant="filled" onPress={onClose} />}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
}));
