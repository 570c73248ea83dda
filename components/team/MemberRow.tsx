import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/use-format';
import type { Member, Membership } from '@/lib/api/generated';
import { formatFullName } from '@/lib/format/names';
import { statuses } from '@/lib/statuses';
import { spacing } from '@/lib/theme';

import { formatProfession } from './format-profession';

export function MemberRow({ item: membership }: { item: Membership }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const { id, member, status, createdAt } = membership;
  if (!member) return null;
  const name = formatFullName(member);
  const profession = formatProfession(member, t);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        status === 'pending' ? `${profession} · ${formatRelativeTime(createdAt)}` : profession
      }
      onPress={() => router.push(`/manager/member/${id}`)}
    >
      <DocumentAlerts member={member} />
    </ListRow>
  );
}

function DocumentAlerts({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const { documentCount, expiredDocumentCount, expiringDocumentCount } = member;
  const { expired, expiring } = statuses.document;
  if (documentCount > 0 && expiredDocumentCount + expiringDocumentCount === 0) return null;
  return (
    <Row gap="xs" wrap style={{ marginTop: spacing.xs }}>
      {documentCount === 0 && (
        <Chip tone="warning" icon={expired.icon} label={t('team.noDocuments')} />
      )}
      {expiredDocumentCount > 0 && (
        <Chip
          tone={expired.tone}
          icon={expired.icon}
          label={t('team.expiredDocuments', { count: expiredDocumentCount })}
        />
      )}
      {expiringDocumentCount > 0 && (
        <Chip
          tone={expiring.tone}
          icon={expiring.icon}
          label={t('team.expiringDocuments', { count: expiringDocumentCount })}
        />
      )}
    </Row>
  );
}
