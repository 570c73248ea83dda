import { useTranslation } from 'react-i18next';

import type { OfferType, Profession } from '@/lib/api/generated';
import { zOfferType, zProfession } from '@/lib/api/generated/zod.gen';

export function useProfessionOptions(): { value: Profession; label: string }[] {
  const { t } = useTranslation();
  return zProfession.options.map((value) => ({ value, label: t(`common.profession.${value}`) }));
}

export function useOfferTypeOptions(): { value: OfferType; label: string }[] {
  const { t } = useTranslation();
  return zOfferType.options.map((value) => ({ value, label: t(`common.offerType.${value}`) }));
}
