import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/**
 * Opens a confirmation dialog.
 *
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   icon?: string, destructive?: boolean}} dialogProps
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function confirmAction(dialogProps) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { dialogProps, resolve } });
  });
}

export function confirmDiscard() {
  return confirmAction({
    icon: 'edit-off',
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Closes the open confirmation, if any, and resolves its promise with `isConfirmed`. */
export function resolveConfirmation(isConfirmed) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}
