import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { Dialog } from './Dialog';

/** Renders the dialog that `confirmAction` requested. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  return (
    <Dialog
      {...request?.dialogProps}
      visible={request !== null}
      onConfirm={() => resolveConfirmation(true)}
      onCancel={() => resolveConfirmation(false)}
    />
  );
}
