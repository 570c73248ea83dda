import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { updateMe, type Locale, type UpdateMeRequest, type User } from '@/lib/api/generated';
import { getMeQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateResources, queryClient } from '@/lib/api/query-client';
import { logError } from '@/lib/log-error';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

import { useIsOnline } from './use-is-online';

async function updateAccount(body: UpdateMeRequest): Promise<void> {
  // Updating the cache first lets a quick second change of language compare against this one.
  queryClient.setQueryData<User>(getMeQueryKey(), (user) => user && { ...user, ...body });
  await updateMe({ body }).finally(() => invalidateResources(['account', 'notification']));
}

async function syncLocale(locale: Locale): Promise<void> {
  const user = queryClient.getQueryData<User>(getMeQueryKey());
  if (!user) return;
  const timeZone = getCalendars()[0]?.timeZone ?? user.timeZone;
  // Separate requests, so that a time zone that the server refuses cannot block the language.
  if (locale !== user.locale) await updateAccount({ locale });
  if (timeZone !== user.timeZone) await updateAccount({ timeZone });
}

/** Sends the device's language and time zone, which the server uses for messages and quiet hours. */
export function useLocaleSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const isOnline = useIsOnline();

  // The account is not a dependency, or two devices would overwrite each other forever.
  useEffect(() => {
    if (isOnline) syncLocale(language).catch(logError);
  }, [language, isOnline]);
}
