import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useFormat } from '@/hooks/use-format';
import type { Town } from '@/lib/api/generated';

/** Offers the other towns that an address may mean. */
export function TownChooser({
  towns,
  onSelect,
}: {
  towns: Town[];
  onSelect: (town: Town) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('institution.pin.otherTown')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('institution.pin.chooseTown')}
        options={towns.map(({ name, countryCode, population }, index) => ({
          value: index,
          label: name,
          subtitle: t('institution.pin.townDetail', {
            countryCode,
            population: formatNumber(population),
          }),
        }))}
        onSelect={(index) => towns[index] && onSelect(towns[index])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
