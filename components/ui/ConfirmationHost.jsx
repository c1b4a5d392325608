import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { Dialog } from './Dialog';

/** Renders the dialog that `confirmAction` requested, and cancels it when the route changes. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  const pathname = usePathname();
  useEffect(() => () => resolveConfirmation(false), [pathname]);
  if (!request) return null;

  return (
    <Dialog
      {...request.dialogProps}
      onConfirm={() => resolveConfirmation(true)}
      onCancel={() => resolveConfirmation(false)}
    />
  );
}
