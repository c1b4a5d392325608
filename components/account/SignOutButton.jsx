import { signOut } from '../../api/session';
import { useIsOffline } from '../../hooks/useIsOffline';
import { confirmAction } from '../../stores/confirmationStore';
import { Button } from '../ui';

export function SignOutButton() {
  const isOffline = useIsOffline();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'logout',
      title: 'Sign out?',
      message: isOffline
        ? 'You’re offline, so ticks that haven’t synced will be lost, and this phone may keep getting notifications.'
        : 'Your family’s data is removed from this phone, and is back when you sign in.',
      confirmLabel: 'Sign out',
      destructive: isOffline,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button variant="tonal" destructive icon="logout" label="Sign out" onPress={confirmSignOut} />
  );
}
