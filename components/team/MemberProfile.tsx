import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileX from 'lucide-react-native/icons/file-x';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';
import type { Document, Member, Membership, Profile } from '@/lib/api/generated';
import { formatFullName } from '@/lib/format/names';
import { formatPhone } from '@/lib/format/phone';
import { statuses } from '@/lib/statuses';

import { formatProfession } from './format-profession';

interface MemberProfileProps {
  membership: Membership;
  member: Member;
}

export function MemberProfile({ membership, member }: MemberProfileProps): ReactElement {
  const { t } = useTranslation();
  const { status, profile, documents = [], refusalReason } = membership;
  const name = formatFullName(member);
  const isActive = status === 'pending' || status === 'accepted';
  return (
    <>
      <IdentityCard membership={membership} member={member} />
      {!!refusalReason && (
        <Banner tone="neutral" title={t('team.refuse.givenReason')} message={refusalReason} />
      )}
      {isActive ? (
        <>
          {profile && <ContactRows profile={profile} name={name} />}
          <DocumentSection documents={documents} name={name} />
        </>
      ) : (
        <Banner tone="neutral" message={t('team.accessEnded')} />
      )}
    </>
  );
}

function IdentityCard({ membership, member }: MemberProfileProps): ReactElement {
  const { t } = useTranslation();
  const { formatMomentDate } = useFormat();
  const { status, via, createdAt, decidedAt = createdAt } = membership;
  const name = formatFullName(member);
  const date = formatMomentDate(decidedAt);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={60} />
        <Column gap="xxs" fill>
          <Text variant="heading">{name}</Text>
          <Text color="onSurfaceVariant">{formatProfession(member, t)}</Text>
        </Column>
      </Row>
      <Row wrap>
        <StatusChip status={statuses.membership[status]} />
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t(`team.since.${status === 'pending' ? via : status}`, { date })}
        </Text>
      </Row>
    </Card>
  );
}

function ContactRows({ profile, name }: { profile: Profile; name: string }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <ListGroup>
      <ListRow
        icon={Phone}
        tone="accent"
        title={formatPhone(profile.phone)}
        subtitle={t('team.call')}
        accessibilityLabel={t('team.callName', { name })}
        onPress={() => callPhone(profile.phone)}
      />
      <ListRow icon={BadgeCheck} title={profile.licenceNumber} subtitle={t('team.licenceNumber')} />
    </ListGroup>
  );
}

function DocumentSection({
  documents,
  name,
}: {
  documents: Document[];
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('team.documents')} />
      <ListGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} ownerName={name} />
        ))}
        {documents.length === 0 && (
          <ListRow
            icon={FileX}
            tone="warning"
            title={t('team.noDocuments')}
            subtitle={t('team.noDocumentsHint')}
          />
        )}
      </ListGroup>
      {documents.length > 0 && (
        <Text variant="caption" color="onSurfaceMuted">
          {t('team.accessLogged', { name })}
        </Text>
      )}
    </>
  );
}
