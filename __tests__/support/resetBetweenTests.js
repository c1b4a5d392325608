import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetMemoryState } from './device';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // Responses and polls update screens outside act(); tests await their results with findBy.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  resetMemoryState();
  await AsyncStorage.clear();
});
