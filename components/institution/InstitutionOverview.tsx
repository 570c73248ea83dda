import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Institution } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';

import { JoinCodeCard } from './CodeCard';
import { ContactOperatorButton } from './ContactOperatorButton';
import { RegenerateCodeRow } from './RegenerateCodeRow';

export function InstitutionOverview({ institution }: { institution: Institution }): ReactElement {
  const { t } = useTranslation();
  const { kind, sector, verified, suspended } = institution;
  const verification = verified ? 'verified' : 'unverified';
  const identityRow = (
    <ListRow
      icon={institutionKindIcons[kind]}
      title={t(`networks.category.${sector}.${kind}`)}
      subtitle={institution.address}
    />
  );

  if (suspended) {
    return (
      <>
        <Banner
          tone="danger"
          icon={Ban}
          title={t('networks.suspended')}
          message={t('institution.suspendedMessage')}
        />
        <ContactOperatorButton />
        <ListGroup>{identityRow}</ListGroup>
      </>
    );
  }
  return (
    <>
      <JoinCodeCard institution={institution} />
      <ListGroup>
        {identityRow}
        <ListRow
          icon={verified ? ShieldCheck : ShieldAlert}
          tone={verified ? 'success' : 'warning'}
          title={t(`networks.verification.${verification}`)}
          subtitle={t(`institution.verification.${verification}Detail`)}
        />
      </ListGroup>
      {!verified && <ContactOperatorButton />}
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={t('institution.edit.title')}
          subtitle={t('institution.edit.rowDetail')}
          onPress={() => router.push('/manager/institution-edit')}
        />
        <ListRow
          icon={UsersRound}
          title={t('institution.managers.title')}
          subtitle={t('institution.managers.count', { count: institution.managerIds?.length ?? 1 })}
          onPress={() => router.push('/manager/co-managers')}
        />
        <RegenerateCodeRow institutionId={institution.id} />
      </ListGroup>
    </>
  );
}
