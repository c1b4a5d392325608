import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { openLink } from '../../utils/links';
import { Card, IconButton, IconTile, Row, Text, Touchable } from '../ui';

/** The data's licence, CC BY 4.0, requires a link beside it. */
const ATTRIBUTION_URL = 'https://open-meteo.com/';

/** @param {{summary: string, onClose?: () => void}} props `onClose` shows a close button. */
export function WeatherSuggestion({ summary, onClose }) {
  return (
    <Card variant="hero" style={styles.card}>
      <Row gap="sm">
        <IconTile icon="wb-cloudy" tone="info" size={28} />
        <Text role="heading" variant="subheading" style={styles.title}>
          Suggestion
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            label="Close suggestion"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </Row>
      <Text>{summary}</Text>
      <Touchable role="link" onPress={() => openLink(ATTRIBUTION_URL)} style={styles.link}>
        <Text variant="caption" color="hint" style={styles.linkText}>
          Weather data by Open-Meteo.com
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  title: { flex: 1 },
  closeButton: { margin: -spacing.md },
  link: {
    alignSelf: 'flex-start',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -spacing.lg,
  },
  linkText: { textDecorationLine: 'underline' },
});
