import { StyleSheet } from 'react-native';

import { useChildren } from '../../hooks/useChildren';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { formatAbsoluteDate, formatShortDate } from '../../utils/dates';
import { getLinkHost, openLink } from '../../utils/links';
import { formatList, joinDetails } from '../../utils/text';
import { Button, Card, Column, IconTile, Row, Separator, Text } from '../ui';
import { ChangedChip } from './ChangedChip';
import { ChildTags } from './ChildTags';
import { formatCost, formatItemDays, formatItemTime } from './itemLabels';

function listFacts(item, today) {
  const { excludedDates, location, isOutdoor, costMinor, currency, deadline } = item;
  return [
    {
      icon: 'event',
      label: item.isClosure ? 'School closed' : 'Date',
      text: formatItemDays(item, today),
    },
    { icon: 'event-busy', label: 'Not on', text: formatList(excludedDates.map(formatShortDate)) },
    { icon: 'schedule', label: 'Time', text: formatItemTime(item) },
    { icon: 'place', label: 'Location', text: joinDetails([location, isOutdoor && 'Outdoors']) },
    { icon: 'payments', label: 'Cost', text: formatCost(costMinor, currency) },
    { icon: 'flag', label: 'Deadline', text: deadline && formatAbsoluteDate(deadline, today) },
  ].filter(({ text }) => text);
}

/** @param {{item: import('../../api/items').Item}} props */
export function ItemSummary({ item }) {
  const { children } = useChildren();
  const facts = listFacts(item, useFamilyDate());

  return (
    <Card variant="hero">
      <Column gap="sm">
        <Text
          role="heading"
          variant="title"
          style={item.status !== 'scheduled' && styles.cancelledTitle}
        >
          {item.title}
        </Text>
        <ChildTags item={item} familyChildren={children} />
        <ChangedChip changes={item.changes} currency={item.currency} />
      </Column>
      {facts.length > 0 && <Separator />}
      {facts.map(({ icon, label, text }) => (
        <Row key={label} accessible>
          <IconTile icon={icon} size={38} />
          <Column flex gap="none">
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="subheading">{text}</Text>
          </Column>
        </Row>
      ))}
      {item.actionUrl && (
        <Button
          variant="tonal"
          icon="open-in-new"
          label={`Open ${getLinkHost(item.actionUrl) ?? 'link'}`}
          onPress={() => openLink(item.actionUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cancelledTitle: { textDecorationLine: 'line-through' } });
