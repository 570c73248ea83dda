import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/hooks/use-me';
import { getHomeHref } from '@/lib/session/get-home-href';
import { useSessionStore } from '@/lib/stores/session-store';

export default function IndexRoute(): ReactElement {
  const { data: user } = useMe();
  const endReason = useSessionStore((state) => state.endReason);
  return <Redirect href={getHomeHref(user, endReason)} />;
}
