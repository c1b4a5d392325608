import { signOut } from '../../api/session';
import { useIsOffline } from '../../hooks/useIsOffline';
import { confirmAction } from '../../stores/confirmationStore';
import { useTaskQueueStore } from '../../stores/taskQueueStore';
import { Button } from '../ui';

function describeSignOut(isOffline) {
  const hasQueuedUpdates = useTaskQueueStore.getState().updates.length > 0;
  return [
    'Your family’s data is removed from this phone, and is back when you sign in.',
    hasQueuedUpdates && 'Ticks that haven’t synced yet will be lost.',
    isOffline && 'You’re offline, so this phone may keep getting notifications.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SignOutButton() {
  const isOffline = useIsOffline();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'logout',
      title: 'Sign out?',
      message: describeSignOut(isOffline),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button variant="tonal" destructive icon="logout" label="Sign out" onPress={confirmSignOut} />
  );
}
