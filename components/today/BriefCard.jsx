import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';

function InboxLink({ sourceCount }) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => router.navigate('/inbox')}
      style={[styles.inboxLink, { backgroundColor: colors.card }]}
    >
      <Icon name="mark-email-unread" size={20} color="warning" />
      <Text variant="label" style={styles.inboxLabel}>
        {sourceCount === 1 ? 'Check 1 message' : `Check ${sourceCount} messages`} in Inbox
      </Text>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

/** @param {{summary: string, unresolvedSourceCount: number}} props */
export function BriefCard({ summary, unresolvedSourceCount }) {
  return (
    <Card variant="summary">
      <Column gap="sm">
        <Row gap="sm">
          <Icon name="wb-twilight" size={18} color="accent" />
          <Text role="heading" variant="overline" color="accent">
            Your brief
          </Text>
        </Row>
        <Text variant="bodyLarge" weight="medium">
          {summary}
        </Text>
      </Column>
      {unresolvedSourceCount > 0 && <InboxLink sourceCount={unresolvedSourceCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  inboxLink: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  inboxLabel: { flex: 1 },
});
