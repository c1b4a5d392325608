import { useQuery } from '@tanstack/react-query';

import { childrenQuery } from '../api/children';
import { useAccount } from './useAccount';

const NO_CHILDREN = [];

/** The family's children. `children` is empty until they load; `query` tells the two apart. */
export function useChildren() {
  const { family } = useAccount();
  const query = useQuery({ ...childrenQuery, enabled: family !== null });
  return { children: query.data ?? NO_CHILDREN, query };
}
