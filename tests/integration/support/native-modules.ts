/** Replaces the native side of each library; the app's own services all run unchanged. */

import 'expo-router/testing-library';

// That import mocks Reanimated without `useReducedMotion`; the real library runs under jest.
jest.dontMock('react-native-reanimated');

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  requestForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 45.75, longitude: 4.83 } }),
}));

jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'FR', currencyCode: 'EUR' }],
  getCalendars: () => [{ timeZone: 'Europe/Paris' }],
}));

jest.mock('expo-file-system', () => {
  class Entry {
    uri = 'file:///cache/entry';
    exists = true;
    create() {}
    delete() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: new Entry(), document: new Entry() } };
});

jest.mock('react-native-blob-util', () => ({
  config: () => ({
    fetch: async () => ({
      info: () => ({ status: 200, headers: { 'content-type': 'application/pdf' } }),
    }),
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
