import { createContext, type PropsWithChildren, useCallback, useContext, useState } from 'react';

import { playConfirmHaptic } from '@/lib/haptics';

import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) =>
        setRequest((previous) => {
          // A second request, such as a double tap, cancels the first.
          previous?.resolve(false);
          return { options, resolve };
        }),
      ),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    if (isConfirmed) {
      playConfirmHaptic();
    }
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside ConfirmProvider');
  }
  return confirm;
}
