import { useQuery } from '@tanstack/react-query';

import { subscriptionQuery } from '../api/subscription';
import { useAccount } from './useAccount';

/** The subscription that covers the family. `subscription` is null until it has loaded. */
export function useSubscription() {
  const { family } = useAccount();
  const query = useQuery({ ...subscriptionQuery, enabled: family !== null });
  return { subscription: query.data ?? null, query };
}
