/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot use imports */
import '@testing-library/react-native/dont-cleanup-after-each';
import '@/lib/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { useReceivedNotificationsStore } from '@/lib/stores/received-notifications-store';
import { useSessionStore } from '@/lib/stores/session-store';

import { clearQueryTimers } from './query-timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// With an empty cache, a first render includes the transformation of React Native's lazy modules.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useReceivedNotificationsStore.setState({ ids: [] });
  await AsyncStorage.clear();
});

// The library's own cleanup first yields to the event loop, where a timer of a mounted component can
// update it outside `act`.
afterEach(cleanupAsync);

afterAll(clearQueryTimers);
