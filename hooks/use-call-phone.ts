import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/lib/format/phone';

import { useToast } from './use-toast';

/** Dials an E.164 number, or shows it if the device cannot call or the iOS prompt is cancelled. */
export function useCallPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (phone) => {
    openURL(`tel:${phone}`).catch(() =>
      showError(t('networks.callFailed', { phone: formatPhone(phone) })),
    );
  };
}
