import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from './components/AppRoot';
import { deviceServices } from './services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL when the app is built.');
}

const services = { ...deviceServices, apiUrl };

registerRootComponent(() => <AppRoot services={services} />);
