/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot use imports */
// The native modules whose jest-expo mocks are missing or return nothing.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import '@/tests/support/flash-list-layout';

import { files } from './native-file-system';

export const PHOTO_URI = 'file:///encoded-photo';

const PHOTO_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

files.set('file:///tiles.zip', readFileSync(path.join(__dirname, '../../../assets/map/tiles.zip')));
files.set(PHOTO_URI, PHOTO_PNG);

jest.mock('expo-file-system', () => require('./native-file-system').fileSystemModule);

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///tiles.zip' }) }) },
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (href: string) => `wardline://${href}`,
  getLinkingURL: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => undefined,
  unregisterTaskAsync: async () => undefined,
}));

jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 45.75, longitude: 4.83 } }),
}));

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///camera-photo' }] }),
}));

jest.mock('expo-image-manipulator', () => {
  const image = { width: 1, height: 1, saveAsync: async () => ({ uri: 'file:///encoded-photo' }) };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
});

jest.mock('react-native-blob-util', () => ({
  config: ({ path: filePath }: { path: string }) => ({
    async fetch(method: string, url: string, headers: Record<string, string>) {
      const response = await require('./native-network').sendRequest({ method, url, headers });
      require('./native-file-system').files.set(`file://${filePath}`, response.body);
      return { info: () => response };
    },
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  if (require('react-native').Platform.OS === 'android') {
    throw new Error('react-native-maps is not linked on Android');
  }
  class MapView extends Component {
    animateToRegion = jest.fn();
    render = () => createElement('MapView', this.props);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    UrlTile: 'Tile',
  };
});
