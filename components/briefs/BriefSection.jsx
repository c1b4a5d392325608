import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { Card, ChildAvatar, Column, Icon, IconTile, Row, Separator, Text, Touchable } from '../ui';

const HEADING_ICON_SIZE = 28;
const ICON_BY_KIND = {
  closures: { icon: 'event-busy', tone: 'error' },
  changes: { icon: 'update', tone: 'info' },
  day: { icon: 'groups', tone: 'accent' },
  bring: { icon: 'backpack', tone: 'accent' },
  due: { icon: 'task-alt', tone: 'accent' },
  review: { icon: 'help-outline', tone: 'warning' },
  new: { icon: 'add', tone: 'success' },
  news: { icon: 'campaign', tone: 'neutral' },
  coming_up: { icon: 'date-range', tone: 'neutral' },
};

function BriefLine({ line }) {
  return (
    <Touchable onPress={() => router.navigate(line.route)} style={styles.line}>
      <Column flex gap="xxs">
        <Text weight="semibold">{line.text}</Text>
        {line.detail && <Text color="textSecondary">{line.detail}</Text>}
      </Column>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}

/** @param {{section: import('../../api/briefs').Brief['sections'][number]}} props */
export function BriefSection({ section }) {
  const { kind, heading, childColour, lines } = section;

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.heading}>
        {childColour ? (
          <ChildAvatar child={{ name: heading, colour: childColour }} size={HEADING_ICON_SIZE} />
        ) : (
          <IconTile {...ICON_BY_KIND[kind]} size={HEADING_ICON_SIZE} />
        )}
        <Text role="heading" variant="subheading" style={styles.title}>
          {heading}
        </Text>
      </Row>
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Separator />
          <BriefLine line={line} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  heading: { paddingVertical: spacing.md },
  title: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.md,
  },
});
