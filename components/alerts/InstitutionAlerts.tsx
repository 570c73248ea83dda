import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMemberships, useSetMembershipMute } from '@/hooks/use-memberships';
import { useToast } from '@/hooks/use-toast';
import type { Membership } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';

export function InstitutionAlerts(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={useMemberships()} showsStaleNotice={false}>
      {(memberships) => {
        const acceptedMemberships = memberships.filter(({ status }) => status === 'accepted');
        if (acceptedMemberships.length === 0) return null;
        return (
          <>
            <SectionHeader title={t('timeOff.institutions.section')} />
            <ListGroup>
              {acceptedMemberships.map((membership) => (
                <InstitutionSwitch key={membership.id} membership={membership} />
              ))}
            </ListGroup>
          </>
        );
      }}
    </QueryState>
  );
}

function InstitutionSwitch({ membership }: { membership: Membership }): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const mute = useSetMembershipMute(membership.id);
  const isMuted = mute.isPending ? mute.variables : Boolean(membership.muted);
  if (!membership.institution) return null;
  return (
    <SwitchRow
      icon={institutionKindIcons[membership.institution.kind]}
      title={membership.institution.name}
      subtitle={t(isMuted ? 'timeOff.institutions.muted' : 'timeOff.institutions.active')}
      requiresNetwork
      value={!isMuted}
      onValueChange={(isOn) => mute.mutateAsync(!isOn).catch(showError)}
    />
  );
}
