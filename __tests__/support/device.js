import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addEventListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { queryClient } from '../../api/queryClient';
import { usePhotoRecoveryStore } from '../../components/add/photoRecovery';
import { useConfirmationStore } from '../../stores/confirmationStore';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { useInviteLinkStore } from '../../stores/inviteLinkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useToastStore } from '../../stores/toastStore';

/** Discards the state that does not survive the end of the app's process. */
export function resetMemoryState() {
  queryClient.clear();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  for (const store of [
    useConfirmationStore,
    useConnectivityStore,
    useInviteLinkStore,
    usePhotoRecoveryStore,
    useSessionStore,
    useToastStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
}

export function createMemoryTokenStorage(initialToken = null) {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export async function setNetworkConnected(isConnected) {
  const [listener] = addEventListener.mock.lastCall;
  await act(() => listener({ isConnected }));
}

/** @param {'active' | 'background'} appState */
export async function setAppState(appState) {
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(() => calls.forEach(([, listener]) => listener(appState)));
}

/** Sets the DateField or TimeField labelled `label` to `value`, "YYYY-MM-DD" or "HH:MM". */
export async function pickDateTime(label, value) {
  const date = new Date(value.includes(':') ? `2020-01-15T${value}` : `${value}T12:00`);
  await fireEvent.press(screen.getByLabelText(label));

  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(() => onValueChange({}, date));
  } else {
    await fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}
