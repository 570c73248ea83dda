import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { Institution } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';
import { statuses } from '@/lib/statuses';
import { createStyles } from '@/lib/theme';

interface NearbyActions {
  selectedId?: string;
  onSelect?: (id: string) => void;
  onRequest?: (institution: Institution) => void;
}

export const NearbyActionsContext = createContext<NearbyActions>({});

export function NearbyRow({ item }: { item: Institution }): ReactElement {
  const { t } = useTranslation();
  const { formatMomentDate, formatNumber } = useFormat();
  const styles = useStyles();
  const { selectedId, onSelect, onRequest } = useContext(NearbyActionsContext);
  const { membershipStatus, canRequestAgainAt } = item;
  const isSelected = item.id === selectedId;
  const canRequest =
    membershipStatus !== 'pending' && membershipStatus !== 'accepted' && !canRequestAgainAt;
  const distance = t('networks.nearby.distance', {
    distance: formatNumber(item.distanceKm ?? 0, 1),
  });

  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        icon={institutionKindIcons[item.kind]}
        tone={isSelected ? 'accent' : 'neutral'}
        title={item.name}
        subtitle={`${t(`networks.category.${item.sector}.${item.kind}`)} · ${distance}`}
        trailing={
          !canRequest && membershipStatus ? (
            <StatusChip status={statuses.membership[membershipStatus]} />
          ) : null
        }
        action={
          canRequest && (
            <Button
              size="compact"
              variant="secondary"
              requiresNetwork
              label={t('networks.nearby.request')}
              accessibilityLabel={t('networks.nearby.requestLabel', { name: item.name })}
              onPress={() => onRequest?.(item)}
            />
          )
        }
        onPress={() => onSelect?.(item.id)}
      >
        {isSelected && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {item.address}
          </Text>
        )}
        {!!canRequestAgainAt && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('networks.canRequestAgain', { date: formatMomentDate(canRequestAgainAt) })}
          </Text>
        )}
      </ListRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { backgroundColor: colors.accentTint },
}));
