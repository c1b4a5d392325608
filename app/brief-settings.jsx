import { useQuery } from '@tanstack/react-query';

import { briefSettingsQuery } from '../api/briefSettings';
import { BriefTimeSettings } from '../components/briefs/BriefTimeSettings';
import { ChannelSettings } from '../components/briefs/ChannelSettings';
import { EmailFallbackBanner } from '../components/briefs/EmailFallbackBanner';
import { Header, QueryState, Screen, Text } from '../components/ui';
import { WeatherAreaSettings } from '../components/weather/WeatherAreaSettings';

export default function BriefSettingsScreen() {
  const query = useQuery(briefSettingsQuery);

  return (
    <Screen query={query} header={<Header title="Brief settings" backHref="/settings" />}>
      <QueryState query={query}>
        {(settings) => (
          <>
            <EmailFallbackBanner settings={settings} />
            <ChannelSettings settings={settings} />
            <BriefTimeSettings settings={settings} />
            <Text variant="caption" weight="regular" color="textSecondary">
              Times follow your family’s time zone. Nothing is sent on a quiet day. News that can’t
              wait for your next brief is sent straight away, except between 21:30 and 06:00.
            </Text>
            {settings.isWeatherAvailable && <WeatherAreaSettings area={settings.weatherArea} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
