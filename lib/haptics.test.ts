import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playOutcomeHaptic, playSelectionHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

test('plays a selection with the platform’s touch feedback', () => {
  playSelectionHaptic();

  expect(isAndroid ? performAndroidHapticsAsync : selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['success', 'confirm'],
  ['error', 'reject'],
] as const)('plays the outcome %s with the platform’s touch feedback', (outcome, androidEffect) => {
  playOutcomeHaptic(outcome);

  expect(isAndroid ? performAndroidHapticsAsync : notificationAsync).toHaveBeenCalledWith(
    isAndroid ? androidEffect : outcome,
  );
});
