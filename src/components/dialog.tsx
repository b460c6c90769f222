import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Button } from './button';
import { Text } from './text';

export interface DialogText {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends PropsWithChildren<DialogText> {
  /** Leaves room for seven 44 dp columns on a 320 dp screen. */
  isWide?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Uses the native `Modal`, which covers sheets and confines screen reader focus. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isWide = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onCancel} style={[styles.dialog, isWide && styles.wide]}>
          <ScrollView bounces={false}>
            <View style={styles.texts}>
              <Text variant="cardTitle" role="heading">
                {title}
              </Text>
              {!!message && (
                <Text variant="small" color="secondary">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="outlined"
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '94%',
    maxWidth: 350,
    maxHeight: '90%',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  wide: { width: '98%' },
  texts: { gap: spacing.sm, paddingTop: 20, paddingHorizontal: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, padding: 20 },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
