import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, Linking, type AppStateStatus } from 'react-native';
import { AppProviders } from '@/components/AppProviders';
import { platformServices } from '@/services/platformServices';
import { queryClient } from '@/services/queryClient';
import { closeCache } from '@/services/storedCache';
import { owner, PASSWORD } from '../server/records';

configure({ asyncUtilTimeout: 30_000 });

// A pending collection would keep Jest alive for a day.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

const routeFiles = getMockContext('app/src/app');

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const moveAppTo = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

const linkListeners = new Set();
jest.mocked(Linking.addEventListener).mockImplementation((_event, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

export const openLink = (url: string) =>
  act(async () => linkListeners.forEach((listener) => listener({ url })));

const screenReader = jest.mocked(AccessibilityInfo.announceForAccessibility);

/** What a screen reader has been told to say since the launch. */
export const spoken = () => screenReader.mock.calls.flat();

/** Starts the whole app with the services of a phone build. */
export function launch(serverUrl: string) {
  // A real socket and real timers drive the app, so its updates can't be gathered in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  screenReader.mockClear();
  render(
    <AppProviders services={{ ...platformServices, serverUrl }}>
      <ExpoRoot context={routeFiles} location="/" />
    </AppProviders>,
  );
}

export async function uninstall() {
  cleanup();
  await closeCache();
  await AsyncStorage.clear();
}

export const heading = (name: string | RegExp) => screen.findByRole('heading', { name });

/** Waits until the control is there and enabled, then taps it. */
export async function tap(name: string | RegExp, role = 'button') {
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export async function signIn(password = PASSWORD) {
  await userEvent.paste(await screen.findByLabelText('Email'), owner.email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await tap('Sign in');
}
