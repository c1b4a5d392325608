import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { signOut } from '../../api/session';
import { useAccount } from '../../hooks/useAccount';
import { useSessionStore } from '../../stores/sessionStore';
import { Button, Header, QueryState, Screen } from '../ui';
import { useUnusableInviteNotice } from './useUnusableInviteNotice';

const FAMILY_ROUTES = [
  '(tabs)',
  'children',
  'sources/[id]',
  'items/[id]',
  'items/edit/[id]',
  'items/new',
  'items/senders',
  'briefs/index',
  'briefs/[id]',
  'brief-settings',
  'forwarding-help',
  'members',
];

const CHILDREN_SETUP_ROUTE = { name: 'children', params: { setup: 'true' } };

function getHomeRoute(isSignedIn, hasFamily) {
  if (!isSignedIn) return 'sign-in';
  return hasFamily ? '(tabs)' : 'create-family';
}

/** The root navigator. A route that is not listed here is open to signed-out users. */
export function RootStack() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const { user, family, isOwner, query } = useAccount();
  const isMotionReduced = useReducedMotion();
  const hasFamily = isSignedIn && family !== null;
  useUnusableInviteNotice(hasFamily);

  if (isSignedIn && !user) {
    return (
      <Screen
        header={<Header title="Gatepost" />}
        footer={<Button variant="text" label="Sign out" onPress={signOut} />}
      >
        <QueryState query={query} />
      </Screen>
    );
  }

  const homeRoute = getHomeRoute(isSignedIn, hasFamily);

  return (
    <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
      <Stack.Protected guard={hasFamily} redirectTo={homeRoute}>
        {FAMILY_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected
        guard={isSignedIn && !hasFamily}
        redirectTo={hasFamily && isOwner ? CHILDREN_SETUP_ROUTE : homeRoute}
      >
        <Stack.Screen name="create-family" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn} redirectTo={homeRoute}>
        <Stack.Screen name="account" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo={homeRoute}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
