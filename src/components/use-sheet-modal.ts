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
  const statusRef = useRef<'hidden' | 'presented' | 'dismissing'>('hidden');
  const [dismissCount, setDismissCount] = useState(0);
  const isVisible = useIsScreenFocused() && isOpen;
  useHideCoveredContent(isVisible);

  // `dismissCount` reruns this effect for a sheet that was reopened during its exit animation.
  useEffect(() => {
    if (isVisible && statusRef.current === 'hidden') {
      statusRef.current = 'presented';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isVisible && statusRef.current === 'presented') {
      statusRef.current = 'dismissing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isVisible, dismissCount]);

  useBackHandler(isVisible, onClose);

  function handleDismiss() {
    const isUserDismissal = statusRef.current === 'presented';
    statusRef.current = 'hidden';
    if (isUserDismissal) {
      onClose();
    }
    setDismissCount((count) => count + 1);
  }

  return { modalRef, handleDismiss };
}
