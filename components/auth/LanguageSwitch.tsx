import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { languageNames, LanguageSheet } from '@/components/settings/LanguageSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { sizes, spacing } from '@/lib/theme';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const languageName = usePreferencesStore((state) => languageNames[state.language]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('settings.language')}, ${languageName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={Languages} size={16} color="onSurfaceMuted" />
        <Text color="onSurfaceMuted">{languageName}</Text>
      </Touchable>
      <LanguageSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
