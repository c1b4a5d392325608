import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { confirmDiscard } from '../stores/confirmationStore';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true.
 *
 * @param {boolean} hasUnsavedChanges
 * @returns {() => void} Disables the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const [isEnabled, setIsEnabled] = useState(true);

  const disablePrevention = usePreventRemove(hasUnsavedChanges && isEnabled, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setIsEnabled(false);
    repeat();
  });

  return function disableGuard() {
    setIsEnabled(false);
    disablePrevention();
  };
}
