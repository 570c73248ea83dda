import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateMe } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';
import type { User } from '@/lib/api/generated';
import { type Appearance, usePreferencesStore } from '@/lib/stores/preferences-store';

import { languageNames, LanguageSheet } from './LanguageSheet';

const appearances: Appearance[] = ['system', 'light', 'dark'];

export function PreferencesSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { language, appearance, setAppearance } = usePreferencesStore();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const update = useUpdateMe();
  const isPushEnabled =
    (update.isPending ? update.variables.pushEnabled : undefined) ?? user.pushEnabled;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={languageNames[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SwitchRow
          requiresNetwork
          icon={Bell}
          title={t('settings.notifications.title')}
          subtitle={t(isPushEnabled ? 'settings.notifications.on' : 'settings.notifications.off')}
          value={isPushEnabled}
          onValueChange={(pushEnabled) => update.mutateAsync({ pushEnabled }).catch(showError)}
        />
      </ListGroup>
      {isPushEnabled && <PermissionBanner />}
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        visible={openSheet === 'appearance'}
        title={t('settings.appearance.title')}
        options={appearances.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onSelect={setAppearance}
        onClose={closeSheet}
      />
    </>
  );
}
