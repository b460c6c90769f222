import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackHandler } from '@/lib/use-back-handler';

import { useHideCoveredContent } from './sheet-provider';
import { useIsScreenFocused } from './use-is-screen-focused';

/**
 * Drives the imperative `BottomSheetModal` from `isOpen`. While another screen covers its own,
 * the sheet hides without calling `onClose`, and it reappears on return.
 */
export function useSheetModal(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const statusRef = useRef<'hidden' | 'opening' | 'presented' | 'dismissing'>('hidden');
  const [transitionCount, setTransitionCount] = useState(0);
  const isVisible = useIsScreenFocused() && isOpen;
  useHideCoveredContent(isVisible);

  // The library loses a `dismiss` or `present` that arrives during the opposite transition, so this
  // effect waits, and `transitionCount` reruns it.
  useEffect(() => {
    if (isVisible && statusRef.current === 'hidden') {
      statusRef.current = 'opening';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isVisible && statusRef.current === 'presented') {
      statusRef.current = 'dismissing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isVisible, transitionCount]);

  useBackHandler(isVisible, onClose);

  function handleChange(index: number) {
    if (index >= 0 && statusRef.current === 'opening') {
      statusRef.current = 'presented';
      setTransitionCount((count) => count + 1);
    }
  }

  function handleDismiss() {
    const isUserDismissal = statusRef.current === 'opening' || statusRef.current === 'presented';
    statusRef.current = 'hidden';
    if (isUserDismissal) {
      onClose();
    }
    setTransitionCount((count) => count + 1);
  }

  return { modalRef, handleChange, handleDismiss };
}
