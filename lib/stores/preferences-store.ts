import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/lib/api/generated';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  language: Locale;
  appearance: Appearance;
  /** Minutes between a shift reminder and the shift's start; null disables reminders. */
  reminderLeadMinutes: number | null;
  setLanguage: (language: Locale) => void;
  setAppearance: (appearance: Appearance) => void;
  setReminderLeadMinutes: (reminderLeadMinutes: number | null) => void;
}

function getDeviceLanguage(): Locale {
  const supportedLocale = getLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'fr',
  );
  return supportedLocale?.languageCode === 'fr' ? 'fr' : 'en';
}

/** Preferences belong to the device and survive sign-out. `initializeApp` hydrates them. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      language: getDeviceLanguage(),
      appearance: 'system',
      reminderLeadMinutes: 120,
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
      setReminderLeadMinutes: (reminderLeadMinutes) => set({ reminderLeadMinutes }),
    }),
    {
      name: 'wardline.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
