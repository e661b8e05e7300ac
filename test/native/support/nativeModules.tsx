import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key: string) => storage.getItem(`keychain:${key}`),
    setItemAsync: (key: string, value: string) => storage.setItem(`keychain:${key}`, value),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));

// jest-expo's double has only the functions of iOS.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => undefined,
}));

jest.mock('expo-notifications', () => jest.requireActual('./notificationCenter').expoNotifications);

// The real sheet waits for a layout that never comes, and the library's double never opens.
jest.mock('@gorhom/bottom-sheet', () => {
  const double = jest.requireActual('@gorhom/bottom-sheet/mock');
  class OpeningSheet extends double.default {
    componentDidMount() {
      this.props.onChange(0);
    }
  }
  return { ...double, __esModule: true, default: OpeningSheet };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));
