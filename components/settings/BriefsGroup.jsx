import { router } from 'expo-router';

import { useBriefSummary } from '../../hooks/useBriefSummary';
import { SettingsGroup, SettingsRow } from '../ui';

export function BriefsGroup() {
  const briefSummary = useBriefSummary();

  return (
    <SettingsGroup title="Briefs">
      <SettingsRow
        icon="wb-twilight"
        tone="warning"
        title="Times and delivery"
        subtitle={briefSummary}
        onPress={() => router.push('/brief-settings')}
      />
      <SettingsRow
        icon="history"
        tone="warning"
        title="Past briefs"
        onPress={() => router.push('/briefs')}
      />
    </SettingsGroup>
  );
}
