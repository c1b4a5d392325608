import { useState } from 'react';

import { useApiMutation } from './useApiMutation';

/**
 * Hides a card as soon as it is closed, and shows it again if `sendDismissal` fails.
 *
 * @param {(key: string) => Promise<void>} sendDismissal
 */
export function useDismissal(sendDismissal) {
  const [dismissedKeys, setDismissedKeys] = useState([]);
  const { mutateAsync } = useApiMutation(sendDismissal);

  function dismissKey(key) {
    setDismissedKeys((keys) => [...keys, key]);
    mutateAsync(key).catch(() => setDismissedKeys((keys) => keys.filter((other) => other !== key)));
  }

  return { dismissedKeys, dismissKey };
}
