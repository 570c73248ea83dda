import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useMe } from '@/hooks/use-me';
import { protectedRoutes } from '@/lib/session/protected-routes';
import { useSessionStore } from '@/lib/stores/session-store';
import { fontAssets } from '@/lib/theme/fonts';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { GroupStack } from './GroupStack';
import { SessionEffects } from './SessionEffects';

function renderScreens(routeNames: string[]): ReactElement[] {
  return routeNames.map((name) => <Stack.Screen key={name} name={name} />);
}

/** A route whose guard is false leaves the history, and `index` redirects to the account's home. */
export function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { data: user, error, refetch } = useMe();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isSignedIn && !user) return <AccountLoadingScreen error={error} onRetry={refetch} />;
  return (
    <>
      {isSignedIn && user && <SessionEffects key={user.id} user={user} />}
      <GroupStack>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Protected guard={user?.role === 'professional'}>
            {renderScreens(protectedRoutes.professional)}
          </Stack.Protected>
          <Stack.Protected guard={user?.role === 'manager'}>
            {renderScreens(protectedRoutes.manager)}
          </Stack.Protected>
          {renderScreens(protectedRoutes.account)}
        </Stack.Protected>
      </GroupStack>
    </>
  );
}
