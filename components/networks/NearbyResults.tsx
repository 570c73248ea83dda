import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNearbyInstitutions } from '@/hooks/use-institution';
import type { Institution } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/map/projection';
import { spacing } from '@/lib/theme';

import { JoinRequestSheet } from './JoinRequestSheet';
import { NearbyMap } from './NearbyMap';
import { NearbyActionsContext, NearbyRow } from './NearbyRow';

const RADII_KM = [5, 10, 25, 50];
const DEFAULT_RADIUS_KM = 10;

function NoResults({
  radiusKm,
  onWiden,
}: {
  radiusKm: number;
  onWiden: (radiusKm: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const widerRadiusKm = RADII_KM.find((radius) => radius > radiusKm);
  return (
    <Card style={styles.noResults}>
      <Row gap="md">
        <IconTile icon={SearchX} tone="accent" />
        <Text variant="label">{t('networks.nearby.empty', { radius: radiusKm })}</Text>
      </Row>
      {widerRadiusKm ? (
        <Button
          label={t('networks.nearby.widen', { radius: widerRadiusKm })}
          onPress={() => onWiden(widerRadiusKm)}
        />
      ) : (
        <Text color="onSurfaceVariant">{t('networks.nearby.emptyAtMaximum')}</Text>
      )}
    </Card>
  );
}

/** The map is fixed while the list scrolls, so that a selection in one is seen in the other. */
export function NearbyResults({ center }: { center: Coordinate }): ReactElement {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [selectedId, setSelectedId] = useState<string>();
  const [requestedInstitution, setRequestedInstitution] = useState<Institution>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useNearbyInstitutions(center, radiusKm);
  const institutions = query.data ?? [];

  function openSheet(institution: Institution): void {
    setSelectedId(institution.id);
    setRequestedInstitution(institution);
    setIsSheetVisible(true);
  }

  return (
    <NearbyActionsContext value={{ selectedId, onSelect: setSelectedId, onRequest: openSheet }}>
      <Column style={styles.top}>
        <SegmentedControl
          label={t('networks.nearby.radius')}
          options={RADII_KM.map((value) => ({
            value,
            label: t('networks.nearby.distance', { distance: value }),
          }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
        <NearbyMap
          area={{ center, radiusKm }}
          institutions={institutions}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      </Column>
      <PagedList
        variant="grouped"
        query={query}
        ItemComponent={NearbyRow}
        visibleItemId={selectedId}
        header={
          institutions.length > 0 && (
            <SectionHeader
              title={t(
                query.hasNextPage ? 'networks.nearby.countWithMore' : 'networks.nearby.count',
                { count: institutions.length },
              )}
              detail={t('networks.nearby.order')}
            />
          )
        }
        empty={<NoResults radiusKm={radiusKm} onWiden={setRadiusKm} />}
        footer={
          <>
            <Button
              variant="secondary"
              icon={KeyRound}
              label={t('networks.enterCode')}
              onPress={() => router.replace('/join')}
            />
            <Text variant="caption" color="onSurfaceMuted" align="center">
              {t('networks.nearby.privacy')}
            </Text>
          </>
        }
      />
      {requestedInstitution && (
        <JoinRequestSheet
          visible={isSheetVisible}
          institution={requestedInstitution}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </NearbyActionsContext>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  noResults: { marginTop: spacing.xs, marginBottom: spacing.md },
});
