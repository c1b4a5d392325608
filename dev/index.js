import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppRoot } from '../components/AppRoot';
import { deviceServices } from '../services';
import { CaughtMail } from './CaughtMail';
import { installPreviewPolyfills } from './previewPolyfills';
import { previewServices } from './previewServices';
import { TestLogins } from './TestLogins';

const DEFAULT_API_PORT = '8400';
const isPreview = Platform.OS === 'web';

/** The API runs on the host that serves the bundle, so a phone needs no configuration. */
function getApiUrl() {
  const { hostname } = isPreview
    ? window.location
    : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

if (isPreview) installPreviewPolyfills();

const services = {
  ...deviceServices,
  ...(isPreview && previewServices),
  apiUrl: getApiUrl(),
  SignInAccessory: TestLogins,
  CodeAccessory: CaughtMail,
};

registerRootComponent(() => <AppRoot services={services} />);
