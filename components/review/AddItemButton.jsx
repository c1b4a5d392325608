import { router } from 'expo-router';

import { Button } from '../ui';

/** Opens the form for a missed item, prefilled from any `reasonId`. Other props go to Button. */
export function AddItemButton({ sourceId, reasonId, ...buttonProps }) {
  const params = reasonId ? { sourceId, reasonId } : { sourceId };
  return (
    <Button
      icon="add"
      onPress={() => router.push({ pathname: '/items/new', params })}
      {...buttonProps}
    />
  );
}
