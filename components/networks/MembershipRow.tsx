import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { Membership } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';
import { statuses } from '@/lib/statuses';

export function MembershipRow({ item }: { item: Membership }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMomentDate } = useFormat();
  const { institution, status, muted, refusalReason, canRequestAgainAt } = item;
  if (!institution) return null;
  const notes = [
    status === 'accepted' && muted && t('networks.muted'),
    refusalReason && t('networks.refusalReason', { reason: refusalReason }),
    canRequestAgainAt &&
      t('networks.canRequestAgain', { date: formatMomentDate(canRequestAgainAt) }),
  ].filter(Boolean);

  return (
    <ListRow
      icon={institutionKindIcons[institution.kind]}
      title={institution.name}
      subtitle={t(`networks.category.${institution.sector}.${institution.kind}`)}
      trailing={
        institution.suspended ? (
          <Chip tone="danger" icon={Ban} label={t('networks.suspended')} />
        ) : (
          <StatusChip status={statuses.membership[status]} />
        )
      }
      onPress={() => router.push(`/network/${item.id}`)}
    >
      {notes.map((note, index) => (
        <Text key={index} variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
          {note}
        </Text>
      ))}
    </ListRow>
  );
}
