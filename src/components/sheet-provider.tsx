import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<((update: (count: number) => number) => void) | null>(
  null,
);

/** Hosts sheets above `children`, which screen readers skip while a sheet is visible. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the view is flattened while uncovered, and each sheet reparents the navigator.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** A sheet is not a native modal, and `View` ignores `aria-modal` on both platforms. */
export function useHideCoveredContent(isSheetVisible: boolean): void {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    if (!isSheetVisible) return;
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [isSheetVisible, setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
