import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '@/components/form/Input';
import { FilterChip, FilterChipRow } from '@/components/ui/FilterChip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useProfessionOptions } from '@/hooks/use-enum-options';
import type { MemberFilters } from '@/hooks/use-members';

const MAX_SEARCH_LENGTH = 100;

interface MemberFilterBarProps {
  filters: MemberFilters;
  onChange: (filters: MemberFilters) => void;
}

export function MemberFilterBar({ filters, onChange }: MemberFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const professionOptions = useProfessionOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { search = '', profession, expiringDocuments } = filters;
  const updateFilters = (changes: MemberFilters): void => onChange({ ...filters, ...changes });
  return (
    <>
      <Input
        label={t('team.search')}
        placeholder={t('team.search')}
        icon={Search}
        value={search}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(text) => updateFilters({ search: text })}
        accessory={
          search !== '' && (
            <IconButton
              variant="plain"
              color="onSurfaceMuted"
              icon={X}
              label={t('team.clearSearch')}
              onPress={() => updateFilters({ search: '' })}
            />
          )
        }
      />
      <FilterChipRow>
        <FilterChip
          hasOptions
          label={profession ? t(`common.profession.${profession}`) : t('team.profession')}
          selected={profession !== undefined}
          onPress={() => setIsSheetOpen(true)}
          onClear={() => updateFilters({ profession: undefined })}
        />
        <FilterChip
          label={t('team.expiringFilter')}
          selected={expiringDocuments}
          onPress={() => updateFilters({ expiringDocuments: expiringDocuments ? undefined : true })}
        />
      </FilterChipRow>
      <OptionSheet
        visible={isSheetOpen}
        title={t('team.profession')}
        options={professionOptions}
        value={profession ?? null}
        onSelect={(value) => updateFilters({ profession: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
