import { useEffect } from 'react';

import { useInviteLinkStore } from '../../stores/inviteLinkStore';
import { showToast } from '../../stores/toastStore';

/** Discards an invite link that is opened while `hasFamily` is true, and says why. */
export function useUnusableInviteNotice(hasFamily) {
  const code = useInviteLinkStore((state) => state.code);

  useEffect(() => {
    if (!code || !hasFamily) return;
    useInviteLinkStore.setState({ code: null });
    showToast('You’re already in a family, so that invite wasn’t used.', 'info');
  }, [code, hasFamily]);
}
