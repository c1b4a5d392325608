import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Card, Column, Row, Text } from '../ui';

export function ProcessingCard() {
  const { colors } = useTheme();
  return (
    <Card variant="filled">
      <Row gap="lg">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Column flex gap="xxs">
          <Text weight="bold">Looking for dates, costs and deadlines</Text>
          <Text color="textSecondary">No need to wait here. It will be in your Inbox.</Text>
        </Column>
      </Row>
    </Card>
  );
}
