import { useQuery } from '@tanstack/react-query';

import { accountQuery } from '../api/account';
import { useSessionStore } from '../stores/sessionStore';

/** The signed-in account. `user` and `family` are null while absent or not yet loaded. */
export function useAccount() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const query = useQuery({ ...accountQuery, enabled: isSignedIn });
  const { user = null, family = null, role } = query.data ?? {};
  return { user, family, isOwner: role === 'owner', query };
}
