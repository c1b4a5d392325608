import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Card, ChipGroup, Column, Row, SectionHeading, Separator, Text } from '../ui';
import { PROVIDER_GUIDES } from './providerGuides';

export function ProviderSteps() {
  const { text, fill } = useTheme().tones.accent;
  const [provider, setProvider] = useState(PROVIDER_GUIDES[0].value);
  const { steps, note } = PROVIDER_GUIDES.find((guide) => guide.value === provider);

  return (
    <Column gap="sm">
      <SectionHeading icon="rule" title="Forward school email automatically" />
      <ChipGroup options={PROVIDER_GUIDES} value={provider} onChange={setProvider} />
      <Card>
        {steps.map((step, index) => (
          <Row key={step} align="flex-start">
            <View style={[styles.stepNumber, { backgroundColor: fill }]}>
              <Text variant="caption" weight="bold" color={text} align="center">
                {index + 1}
              </Text>
            </View>
            <Text>{step}</Text>
          </Row>
        ))}
        <Separator />
        <Text color="textSecondary">{note}</Text>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: 22, padding: spacing.xxs, borderRadius: radii.pill },
});
