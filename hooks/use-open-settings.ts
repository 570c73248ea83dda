import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function useOpenSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { showError } = useToast();
  return () => openSettings().catch(() => showError(t('networks.location.settingsFailed')));
}
