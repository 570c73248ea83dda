import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen header={<ScreenHeader variant="back" title={t('settings.title')} />}>
      <QueryState query={query}>
        {(user) => (
          <>
            <PreferencesSection user={user} />
            <AccountSection user={user} />
            <DataSection user={user} />
          </>
        )}
      </QueryState>
      <Text variant="caption" color="onSurfaceMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
