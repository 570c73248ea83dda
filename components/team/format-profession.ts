import type { TFunction } from 'i18next';

import type { Member } from '@/lib/api/generated';

export function formatProfession({ profession, professionOther }: Member, t: TFunction): string {
  return profession === 'other' && professionOther
    ? professionOther
    : t(`common.profession.${profession}`);
}
