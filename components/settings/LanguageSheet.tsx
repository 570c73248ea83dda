import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Locale } from '@/lib/api/generated';
import { zLocale } from '@/lib/api/generated/zod.gen';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

/** Each language is named in itself, so that it can be found from the other. */
export const languageNames: Record<Locale, string> = { en: 'English', fr: 'Français' };

export function LanguageSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferencesStore();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={zLocale.options.map((value) => ({ value, label: languageNames[value] }))}
      value={language}
      onSelect={setLanguage}
    />
  );
}
