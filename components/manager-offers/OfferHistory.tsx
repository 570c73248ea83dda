import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useOfferHistory } from '@/hooks/use-managed-offers';
import type { OfferAction, OfferHistoryEntry } from '@/lib/api/generated';
import { createStyles, radius, spacing, useTheme, type ColorName } from '@/lib/theme';

const markerColors: Record<OfferAction, ColorName> = {
  published: 'accent',
  edited: 'outline',
  selected: 'success',
  instantly_booked: 'success',
  released: 'warning',
  seat_cancelled: 'warning',
  cancelled: 'danger',
};

export function OfferHistory({ offerId }: { offerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const history = useOfferHistory(offerId);
  if (history.data?.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('managerOffers.history.title')} />
      <QueryState query={history} showsStaleNotice={false}>
        {(entries) => (
          <Card>
            {entries.map((entry, index) => (
              <HistoryRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
            ))}
            {history.hasNextPage && (
              <Button
                variant="link"
                label={t('managerOffers.history.showEarlier')}
                onPress={() => history.fetchNextPage()}
              />
            )}
          </Card>
        )}
      </QueryState>
    </>
  );
}

function HistoryRow({
  entry,
  isLast,
}: {
  entry: OfferHistoryEntry;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const time = formatDateTime(entry.createdAt);
  const name = entry.professionalName ?? t('managerOffers.history.deletedAccount');
  return (
    <Row gap="md" align="stretch" accessible>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: colors[markerColors[entry.action]] }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column gap="xxs" fill>
        <Text weight="medium">{t(`managerOffers.history.actions.${entry.action}`, { name })}</Text>
        <Text variant="caption" color="onSurfaceMuted">
          {entry.managerName
            ? t('managerOffers.history.byManager', { time, name: entry.managerName })
            : time}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  marker: { width: 10, height: 10, borderRadius: radius.full },
  line: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.outlineVariant },
}));
