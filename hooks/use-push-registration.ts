import { useEffect } from 'react';
import { Platform } from 'react-native';

import { saveDeviceToken, type User } from '@/lib/api/generated';
import { logError } from '@/lib/log-error';
import { useServices } from '@/lib/services/services-context';
import { getSetupHref } from '@/lib/session/get-home-href';

import { useIsOnline } from './use-is-online';

/** Registers the device once setup is complete, so the permission prompt never covers a form. */
export function usePushRegistration(user: User): void {
  const { pushService, backgroundRefresh } = useServices();
  const canRegister = useIsOnline() && getSetupHref(user) === undefined;

  useEffect(() => {
    if (!canRegister) return;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    pushService
      .register()
      .then((pushId) => saveDeviceToken({ body: { pushId, platform } }))
      .catch(logError);
    backgroundRefresh?.start().catch(logError);
  }, [canRegister, pushService, backgroundRefresh]);
}
