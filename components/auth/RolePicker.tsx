import Hospital from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/form/FieldFrame';
import { IconTile } from '@/components/ui/IconTile';
import { RadioMark } from '@/components/ui/RadioMark';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisplaySize } from '@/hooks/use-display-size';
import type { FieldBinding } from '@/hooks/use-form';
import { createStyles, radius, sizes, spacing } from '@/lib/theme';

const roles = [
  { role: 'professional', icon: Stethoscope },
  { role: 'manager', icon: Hospital },
] as const;

export function RolePicker({ field }: { field: FieldBinding<string> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useDisplaySize();
  const label = t('auth.signUp.roleLabel');
  return (
    <FieldFrame label={label} hint={t('auth.signUp.roleHint')} error={field.error}>
      <Column gap="sm" role="radiogroup" aria-label={label} style={styles.group}>
        {roles.map(({ role, icon }) => {
          const isSelected = role === field.value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(role)}
              style={[styles.option, isSelected && styles.selected]}
            >
              {!hasLargeText && (
                <IconTile
                  icon={icon}
                  tone={isSelected ? 'accent' : 'neutral'}
                  size={sizes.touchTarget}
                />
              )}
              <Column gap="xxs" fill>
                <Text variant="subheading">{t(`auth.signUp.roles.${role}.title`)}</Text>
                <Text variant="bodySmall" color="onSurfaceMuted">
                  {t(`auth.signUp.roles.${role}.description`)}
                </Text>
              </Column>
              <RadioMark isChecked={isSelected} />
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { marginBottom: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
