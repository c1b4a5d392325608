import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { Dialog } from './Dialog';

/** Renders the dialog that `confirmAction` requested. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;

  return (
    <Dialog
      {...request.dialogProps}
      onConfirm={() => resolveConfirmation(true)}
      onCancel={() => resolveConfirmation(false)}
    />
  );
}
