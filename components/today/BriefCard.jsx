import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { UNRESOLVED_SOURCES_HREF } from '../../utils/navigation';
import { formatCount } from '../../utils/text';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';

const WORD_PATTERN = /([^\s.,:;()]+)/g;

function InboxLink({ sourceCount }) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => router.navigate(UNRESOLVED_SOURCES_HREF)}
      style={[styles.inboxLink, { backgroundColor: colors.card }]}
    >
      <Icon name="mark-email-unread" size={20} color="warning" />
      <Text variant="label" style={styles.inboxLabel}>
        Check {formatCount(sourceCount, 'message')}
      </Text>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

/** Sets the words of the children's names in bold, so that the paragraph can be scanned. */
function emphasizeNames(text, children) {
  const nameWords = new Set(children.flatMap(({ name }) => name.match(WORD_PATTERN)));
  return text.split(WORD_PATTERN).map((part, index) =>
    nameWords.has(part) ? (
      <Text key={index} variant="bodyLarge" weight="bold">
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** @param {{day: import('../../api/today').Today}} props */
export function BriefCard({ day: { summary, children, unresolvedSourceCount } }) {
  return (
    <Card variant="summary">
      <Column gap="sm">
        <Row gap="sm">
          <Icon name="wb-twilight" size={18} color="accent" />
          <Text role="heading" variant="overline" color="accent">
            Your brief
          </Text>
        </Row>
        <Text variant="bodyLarge">{emphasizeNames(summary, children)}</Text>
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
