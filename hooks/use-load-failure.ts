import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/api-error';
import type { Tone } from '@/lib/theme';

import { useIsOnline } from './use-is-online';

interface LoadFailure {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** Describes a failed load: its error, or the missing connection while offline. */
export function useLoadFailure(error: unknown): LoadFailure {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return {
    icon: isOnline ? CircleAlert : CloudOff,
    tone: isOnline ? 'danger' : 'warning',
    title: t(isOnline ? 'common.loadFailed' : 'common.offline.emptyTitle'),
    message: isOnline ? getErrorMessage(error) : t('common.offline.emptyMessage'),
  };
}
