import { useEffect } from 'react';

import { markBriefReceived } from '../../api/briefs';
import { Card, Column, Text } from '../ui';
import { WeatherSuggestion } from '../weather/WeatherSuggestion';
import { BriefSection } from './BriefSection';

/**
 * A full brief. Showing it counts as receiving it.
 *
 * @param {{brief: import('../../api/briefs').Brief}} props
 */
export function BriefContent({ brief }) {
  const { id, isReceived } = brief;

  useEffect(() => {
    // After a failure, the next brief only repeats the changes in this one.
    if (!isReceived) markBriefReceived(id).catch(() => {});
  }, [id, isReceived]);

  return (
    <Column>
      <Card variant="summary">
        <Text variant="bodyLarge" selectable>
          {brief.text}
        </Text>
      </Card>
      {brief.sections.map((section, index) => (
        <BriefSection key={index} section={section} />
      ))}
      {brief.weather && <WeatherSuggestion summary={brief.weather.summary} />}
    </Column>
  );
}
