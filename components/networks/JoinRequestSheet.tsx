import FileText from 'lucide-react-native/icons/file-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useRequestMembership } from '@/hooks/use-memberships';
import { useMissingPrerequisite } from '@/hooks/use-missing-prerequisite';
import { useToast } from '@/hooks/use-toast';
import type { Institution, Membership } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';
import { spacing } from '@/lib/theme';

import { PrerequisiteBanner } from './PrerequisiteBanner';

interface JoinRequestSheetProps {
  visible: boolean;
  institution: Institution;
  /** The code that found the institution, if one did. */
  joinCode?: string;
  onClose: () => void;
  onRequested?: (membership: Membership) => void;
}

function InstitutionSummary({ institution }: { institution: Institution }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start" style={{ marginTop: spacing.sm }}>
      <IconTile icon={institutionKindIcons[institution.kind]} tone="accent" size={44} />
      <Column gap="xxs" fill>
        <Text variant="subheading">{institution.name}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t(`networks.category.${institution.sector}.${institution.kind}`)} · {institution.address}
        </Text>
      </Column>
    </Row>
  );
}

/** Returns why the latest membership rules out a new request, if it does. */
function useBlockingReason({
  membershipStatus,
  canRequestAgainAt,
}: Institution): string | undefined {
  const { t } = useTranslation();
  const { formatMomentDate } = useFormat();
  if (membershipStatus === 'pending') return t('networks.request.alreadyPending');
  if (membershipStatus === 'accepted') return t('networks.request.alreadyAccepted');
  if (!canRequestAgainAt) return undefined;
  return `${t('networks.detail.refused')} ${t('networks.canRequestAgain', { date: formatMomentDate(canRequestAgainAt) })}`;
}

/** Shows who would receive the professional's profile and documents, and sends the request. */
export function JoinRequestSheet({
  visible,
  institution,
  joinCode,
  onClose,
  onRequested,
}: JoinRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const request = useRequestMembership();
  const prerequisite = useMissingPrerequisite();
  const blockingReason = useBlockingReason(institution);

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  function sendRequest(): void {
    request.mutate(
      { institutionId: institution.id, via: joinCode ? 'code' : 'nearby', joinCode },
      {
        onSuccess: (membership) => {
          showSuccess(t('networks.request.sent', { name: institution.name }));
          onClose();
          onRequested?.(membership);
        },
      },
    );
  }

  if (blockingReason || prerequisite) {
    return (
      <Sheet
        visible={visible}
        title={t('networks.request.blockedTitle')}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t('common.done')} onPress={closeSheet} />}
      >
        <InstitutionSummary institution={institution} />
        {!!blockingReason && <Banner message={blockingReason} />}
        {!blockingReason && prerequisite && (
          <PrerequisiteBanner prerequisite={prerequisite} onNavigate={closeSheet} />
        )}
      </Sheet>
    );
  }

  const verification = institution.verified ? 'verified' : 'unverified';
  return (
    <ConfirmSheet
      visible={visible}
      title={t('networks.request.title')}
      confirmLabel={t('networks.request.confirm')}
      loading={request.isPending}
      error={request.error}
      onConfirm={sendRequest}
      onClose={closeSheet}
    >
      <InstitutionSummary institution={institution} />
      <Banner
        tone={institution.verified ? 'success' : 'warning'}
        icon={institution.verified ? ShieldCheck : ShieldAlert}
        title={t(`networks.verification.${verification}`)}
        message={t(`networks.verification.${verification}Message`)}
      />
      <SectionHeader title={t('networks.request.sharedTitle')} />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('networks.request.sharedProfile')}
          subtitle={t('networks.request.sharedProfileDetail')}
        />
        <ListRow
          icon={FileText}
          title={t('networks.request.sharedDocuments')}
          subtitle={t('networks.request.sharedDocumentsDetail')}
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
