import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './confirm';

/**
 * Asks before the screen is removed while `isDirty` is true.
 * Call the returned `allowLeaving` before navigating away after a save or delete.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  return { allowLeaving };
}
