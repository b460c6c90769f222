import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/metrics';

import { useBottomClearance } from './use-bottom-clearance';
import { useFadeInStyle } from './use-fade-in-style';

const FAB_CLEARANCE = 72;

export interface ScreenFrameProps {
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** A `Fab`, placed in the bottom right corner. */
  fab?: ReactNode;
}

/** Returns the padding that keeps scrolling content clear of the tab bar and the `fab`. */
export function useContentPadding({ footer, fab }: ScreenFrameProps) {
  const bottomClearance = useBottomClearance();
  return {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (footer ? 0 : bottomClearance) + (fab ? FAB_CLEARANCE : 0),
  };
}

/** The background, safe area and keyboard handling of `Screen` and `ListScreen`. */
export function ScreenFrame({ footer, fab, children }: PropsWithChildren<ScreenFrameProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const fadeInStyle = useFadeInStyle();

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    // The offset removes the footer's bottom clearance, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomClearance : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.column}>
        <Animated.View style={[styles.body, fadeInStyle]}>
          {children}
          {!!fab && (
            <View style={[styles.fab, { bottom: spacing.lg + (footer ? 0 : bottomClearance) }]}>
              {fab}
            </View>
          )}
        </Animated.View>
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: spacing.md + bottomClearance }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  body: { flex: 1 },
  fab: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
