import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/lib/api/generated';
import { formatFullName } from '@/lib/format/names';

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard
      eyebrow={profile.professionOther || t(`common.profession.${profile.profession}`)}
      title={formatFullName(profile)}
      titleVariant="titleSmall"
      subtitle={t('profile.licence', { number: profile.licenceNumber })}
      onPress={() => router.push('/profile-edit')}
    >
      <Text weight="semibold" color="brandAccent">
        {t('profile.edit')}
      </Text>
    </HeroCard>
  );
}
