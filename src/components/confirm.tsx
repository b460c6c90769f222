import { createContext, type PropsWithChildren, useCallback, useContext, useState } from 'react';

import { playConfirmHaptic } from '@/lib/haptics';

import { Dialog, type DialogText } from './dialog';

type Confirm = (options: DialogText) => Promise<boolean>;

interface ConfirmRequest {
  options: DialogText;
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
      {request && (
        <Dialog
          {...request.options}
          onConfirm={() => answerRequest(true)}
          onCancel={() => answerRequest(false)}
        />
      )}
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
