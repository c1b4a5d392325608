import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { useServices } from './useServices';

const QUERY_KEY = ['pushPermission'];

/** The notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { pushNotifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: pushNotifications.getPermission,
    meta: { persist: false },
  });

  async function requestPermission() {
    return queryClient.setQueryData(QUERY_KEY, await pushNotifications.requestPermission());
  }

  return { permission, requestPermission };
}
