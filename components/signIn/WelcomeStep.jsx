import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useInviteLinkStore } from '../../stores/inviteLinkStore';
import { Banner, Button, Column, IconTile, Logo, Row, Screen, Text } from '../ui';

const BENEFITS = [
  {
    icon: 'forward-to-inbox',
    tone: 'accent',
    title: 'Send it anything',
    detail: 'Emails, group chats, flyers and PDFs.',
  },
  {
    icon: 'wb-twilight',
    tone: 'warning',
    title: 'Two short briefs a day',
    detail: 'What’s on, and what has changed.',
  },
  {
    icon: 'task-alt',
    tone: 'success',
    title: 'One list for both parents',
    detail: 'Forms, payments and things to bring.',
  },
];

export function WelcomeStep({ hasUnusableLink, onChangeMode }) {
  const { SignInAccessory } = useServices();
  const { colors } = useTheme();
  const hasInviteLink = useInviteLinkStore((state) => state.code !== null);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Create account" onPress={() => onChangeMode('signUp')} />
          <Button variant="outline" label="Sign in" onPress={() => onChangeMode('signIn')} />
        </>
      }
    >
      {hasUnusableLink && (
        <Banner
          tone="warning"
          title="That link can’t be used here"
          message="A link works for 15 minutes, on the phone that asked for it. Ask for a new one."
        />
      )}
      {hasInviteLink && (
        <Banner
          tone="accent"
          icon="group-add"
          title="You’ve been invited to a family"
          message="Create an account, or sign in, to join it."
        />
      )}
      <Column align="center" gap="xl">
        <View style={[styles.logo, { boxShadow: `0 8px 40px 8px ${colors.accentBorder}` }]}>
          <Logo size={84} />
        </View>
        <Column gap="xs">
          <Text role="heading" variant="display" align="center">
            Gatepost
          </Text>
          <Text variant="bodyLarge" color="textSecondary" align="center">
            Stop rereading school messages.
          </Text>
        </Column>
      </Column>
      <Column gap="lg">
        {BENEFITS.map(({ icon, tone, title, detail }) => (
          <Row key={title} gap="lg">
            <IconTile icon={icon} tone={tone} size={48} />
            <Column flex gap="none">
              <Text variant="subheading">{title}</Text>
              <Text color="textSecondary">{detail}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
  },
  logo: { borderRadius: radii.xxl },
});
