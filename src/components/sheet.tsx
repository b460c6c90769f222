import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { IsInSheetContext } from './sheet-context';
import { Text } from './text';
import { useSheetModal } from './use-sheet-modal';

const MAX_HEIGHT_RATIO = 0.92;
// The default spring on iOS comes to rest long after the sheet is out of sight.
const SLIDE_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, styles.backdrop]}
    />
  );
}

/** Replaces the library's background, which screen readers announce as a slider. */
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** Keeps the last open content during the exit animation, while the parent resets its state. */
const RetainedContent = memo(
  function RetainedContent({ children }: PropsWithChildren<{ isOpen: boolean }>) {
    return children;
  },
  (_, nextProps) => !nextProps.isOpen,
);

/** A modal bottom sheet. Its children unmount while it is hidden, so keep drafts in the parent. */
export function Sheet({ isOpen, onClose, title, subtitle, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useContext(NavigationContext);
  const { modalRef, handleChange, handleDismiss } = useSheetModal(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleChange}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE_TIMING}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="cardTitle" role="heading">
                {title}
              </Text>
              {!!subtitle && <Text variant="caption">{subtitle}</Text>}
            </View>
            <IconButton icon="close" label="Close" variant="filled" size={20} onPress={onClose} />
          </View>
          {/* The sheet renders in a portal above the navigator. */}
          <NavigationContext value={navigation}>
            <IsInSheetContext value>
              <RetainedContent isOpen={isOpen}>
                {children}
                {!!footer && <View style={styles.footer}>{footer}</View>}
              </RetainedContent>
            </IsInSheetContext>
          </NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  footer: { gap: spacing.sm },
}));
