import { router } from 'expo-router';

import { BRIEF_SLOTS } from '../../utils/briefs';
import { addDays, formatRelativeDate } from '../../utils/dates';
import { Card, Column, IconTile, Row, Text } from '../ui';

/** @param {{brief: import('../../api/briefs').BriefSummary, today: string}} props */
export function BriefRow({ brief, today }) {
  const { label, icon, tone } = BRIEF_SLOTS[brief.slot];
  const sentDate = brief.slot === 'evening' ? addDays(brief.forDate, -1) : brief.forDate;

  return (
    <Card onPress={() => router.push(`/briefs/${brief.id}`)}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column flex gap="xxs">
          <Text variant="caption" color="textSecondary">
            {formatRelativeDate(sentDate, today)} · {label}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {brief.headline}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {brief.text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
