import { logIn } from '../api/auth';
import { startSession } from '../api/session';
import { Button, Card, Text } from '../components/ui';
import { useApiMutation } from '../hooks/useApiMutation';
import testLogins from './testLogins.json';

/** Signs in to one of the seeded accounts with one tap. */
export function TestLogins() {
  const login = useApiMutation(logIn, { onSuccess: ({ token }) => startSession(token) });

  return (
    <Card variant="filled">
      <Text variant="overline" color="textSecondary">
        Development: test logins
      </Text>
      {testLogins.map((testLogin) => (
        <Button
          key={testLogin.email}
          variant="outline"
          small
          label={`Sign in as ${testLogin.displayName} (${testLogin.role})`}
          disabled={login.isPending}
          busy={login.isPending && login.variables === testLogin}
          onPress={() => login.mutate(testLogin)}
        />
      ))}
    </Card>
  );
}
