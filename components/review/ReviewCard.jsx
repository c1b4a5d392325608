import { StyleSheet } from 'react-native';

import { Excerpt } from '../items/Excerpt';
import { Card, IconTile, Row, Text } from '../ui';

/** A doubt about a message beside the sentence that raised it. `children` are the answers. */
export function ReviewCard({ message, excerpt, children }) {
  return (
    <Card>
      <Row>
        <IconTile icon="help-outline" tone="warning" size={38} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Row>
      <Excerpt text={excerpt} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
