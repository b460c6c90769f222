import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Button } from './button';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

/** Uses the native `Modal`, which covers sheets and confines screen reader focus. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancelDialog}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancelDialog}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {!!message && (
            <Text variant="small" color="secondary">
              {message}
            </Text>
          )}
          <View style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="outlined"
              onPress={cancelDialog}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
