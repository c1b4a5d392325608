import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '../hooks/useServices';

/** @param {{services: import('../services').Services}} props */
export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  );
}
