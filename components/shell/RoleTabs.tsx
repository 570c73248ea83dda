import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/hooks/use-me';
import { getSetupHref } from '@/lib/session/get-home-href';

import { TabBar, type TabDefinition } from './TabBar';

/** The tabs of a role, or a redirect while the account's setup is incomplete. */
export function RoleTabs({ tabs }: { tabs: TabDefinition[] }): ReactElement {
  const setupHref = getSetupHref(useMe().data);
  if (setupHref) return <Redirect href={setupHref} />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
