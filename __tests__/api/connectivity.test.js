import { configure } from '@react-native-community/netinfo';

import { startConnectivityMonitor } from '../../api/connectivity';

test('NetInfo sends no reachability request to a third party', () => {
  const stopMonitor = startConnectivityMonitor();
  stopMonitor();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
