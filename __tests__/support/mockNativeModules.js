require('react-native-gesture-handler/jestSetup');

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's test library installs Reanimated's mock, which lacks addListener.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// The real icon renders a glyph, which would become part of an element's text content.
jest.mock('@expo/vector-icons/MaterialIcons', () => ({
  __esModule: true,
  default: require('react-native').View,
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: jest.fn(async () => clipboardText),
    setStringAsync: jest.fn(async (text) => {
      clipboardText = text;
      return true;
    }),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-notifications', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  const createSubscription = () => ({ remove: jest.fn() });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(createSubscription),
    addPushTokenListener: jest.fn(createSubscription),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({
      type: require('react-native').Platform.OS,
      data: 'test-push-token',
    })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => permission),
    requestPermissionsAsync: jest.fn(async () => permission),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
  };
});
