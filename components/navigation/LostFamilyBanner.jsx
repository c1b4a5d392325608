import { useSessionStore } from '../../stores/sessionStore';
import { Banner } from '../ui';

/** Explains the redirect to Create family after the account lost its membership. */
export function LostFamilyBanner() {
  const hasLostFamily = useSessionStore((state) => state.hasLostFamily);
  if (!hasLostFamily) return null;

  return (
    <Banner
      tone="warning"
      title="Not in this family"
      message="The family was deleted, or you were removed from it. You can create a new one or join with a code."
    />
  );
}
