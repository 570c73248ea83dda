import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCard } from '@/components/map/MapCard';
import { Pin, PIN_SIZE } from '@/components/map/markers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';
import { useSetMembershipMute } from '@/hooks/use-memberships';
import { useToast } from '@/hooks/use-toast';
import type { Institution, Membership } from '@/lib/api/generated';
import { formatPhone } from '@/lib/format/phone';
import { institutionKindIcons } from '@/lib/icons';
import { statuses } from '@/lib/statuses';

import { EndMembershipButton } from './EndMembershipButton';
import { JoinRequestSheet } from './JoinRequestSheet';

const MAP_HEIGHT = 170;
const MAP_RADIUS_KM = 5;

function StatusBanner({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatMomentDate } = useFormat();
  const { status, createdAt, decidedAt, refusalReason, canRequestAgainAt } = membership;
  const { labelKey, tone, icon } = statuses.membership[status];
  const lines = [
    t(`networks.detail.${status}`, { date: formatMomentDate(decidedAt ?? createdAt) }),
    refusalReason && t('networks.refusalReason', { reason: refusalReason }),
    canRequestAgainAt &&
      t('networks.canRequestAgain', { date: formatMomentDate(canRequestAgainAt) }),
  ];
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={status === 'refused' ? undefined : t(labelKey)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function MuteRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const mute = useSetMembershipMute(membership.id);
  return (
    <SwitchRow
      requiresNetwork
      icon={BellOff}
      title={t('networks.detail.mute')}
      subtitle={t('networks.detail.muteDetail')}
      value={mute.isPending ? mute.variables : Boolean(membership.muted)}
      onValueChange={(isMuted) => mute.mutate(isMuted, { onError: showError })}
    />
  );
}

function RequestAgainButton({ institution }: { institution: Institution }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        requiresNetwork
        label={t('networks.detail.requestAgain')}
        onPress={() => setIsSheetVisible(true)}
      />
      <JoinRequestSheet
        visible={isSheetVisible}
        institution={institution}
        onClose={() => setIsSheetVisible(false)}
        onRequested={({ id }) => router.replace(`/network/${id}`)}
      />
    </>
  );
}

export function MembershipDetail({ membership }: { membership: Membership }): ReactElement | null {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { institution, status } = membership;
  if (!institution) return null;
  const { name, phone, verified, suspended } = institution;
  const isActive = status === 'pending' || status === 'accepted';
  const verification = verified ? 'verified' : 'unverified';

  return (
    <>
      <HeroCard
        eyebrow={t(`networks.category.${institution.sector}.${institution.kind}`)}
        title={name}
        titleVariant="titleSmall"
        subtitle={institution.address}
      />
      {suspended && (
        <Banner
          tone="danger"
          icon={Ban}
          title={t('networks.suspended')}
          message={t('networks.suspendedMessage')}
        />
      )}
      <StatusBanner membership={membership} />
      <ListGroup>
        {!!phone && (
          <ListRow
            icon={Phone}
            title={t('networks.detail.call')}
            subtitle={formatPhone(phone)}
            onPress={() => callPhone(phone)}
          />
        )}
        {status === 'accepted' && <MuteRow membership={membership} />}
        <ListRow
          icon={verified ? ShieldCheck : ShieldAlert}
          tone={verified ? 'success' : 'warning'}
          title={t(`networks.verification.${verification}`)}
          subtitle={t(`networks.verification.${verification}Message`)}
        />
      </ListGroup>
      <MapCard
        accessibilityLabel={t('networks.detail.map', { name })}
        height={MAP_HEIGHT}
        area={{ center: institution, radiusKm: MAP_RADIUS_KM }}
        markers={[
          {
            id: institution.id,
            coordinate: institution,
            size: PIN_SIZE,
            content: <Pin icon={institutionKindIcons[institution.kind]} />,
          },
        ]}
      />
      {isActive && (
        <EndMembershipButton membershipId={membership.id} status={status} institutionName={name} />
      )}
      {!isActive && !suspended && !membership.canRequestAgainAt && (
        <RequestAgainButton institution={institution} />
      )}
    </>
  );
}
