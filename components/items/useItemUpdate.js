import { cacheItem, updateItem } from '../../api/items';
import { useApiMutation } from '../../hooks/useApiMutation';

/** A mutation that takes the fields of the item to change. */
export function useItemUpdate(itemId) {
  return useApiMutation((fields) => updateItem(itemId, fields), { onSuccess: cacheItem });
}
