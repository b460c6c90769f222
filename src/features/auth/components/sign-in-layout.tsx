import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/brand-mark';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useIsKeyboardVisible } from '@/lib/use-is-keyboard-visible';
import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';

export function SignInLayout({ onBack, children }: PropsWithChildren<{ onBack(): void }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.ellipse, styles.topEllipse]} />
      <View style={[styles.ellipse, styles.bottomEllipse]} />
      <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
      >
        {!isKeyboardVisible && (
          <View style={styles.brand}>
            <BrandMark size={72} />
            <Text variant="title">Evenside</Text>
          </View>
        )}
        <Card style={styles.card}>{children}</Card>
        <Text variant="caption" align="center">
          Your email is only used to sign you in.{'\n'}The map and alerts work without an account.
        </Text>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  ellipse: { position: 'absolute', width: 380, height: 340, borderRadius: '50%' },
  topEllipse: { top: -110, right: -130, backgroundColor: applyOpacity(colors.primary, 0.08) },
  bottomEllipse: { bottom: -120, left: -140, backgroundColor: applyOpacity(colors.primary, 0.06) },
  back: { marginLeft: spacing.xs, marginTop: spacing.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  brand: { alignItems: 'center', gap: spacing.sm },
  card: { padding: spacing.xl, overflow: 'hidden' },
}));
