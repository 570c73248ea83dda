import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from './session-store';

const MAX_ID_COUNT = 100;

interface ReceivedNotificationsState {
  ids: string[];
  addIds: (ids: string[]) => void;
}

/** The notifications that this device has received, which the background refresh must not alert again. */
export const useReceivedNotificationsStore = create<ReceivedNotificationsState>()(
  persist(
    (set) => ({
      ids: [],
      addIds: (ids) =>
        set((state) => ({ ids: [...new Set([...ids, ...state.ids])].slice(0, MAX_ID_COUNT) })),
    }),
    {
      name: 'wardline.received-notifications',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

onSessionEnd(() => useReceivedNotificationsStore.setState({ ids: [] }));
