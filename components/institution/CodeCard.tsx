import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/use-toast';
import type { Institution } from '@/lib/api/generated';

/** A longer code would not fit on one line of a small phone at the display size. */
const MAX_DISPLAY_LENGTH = 6;

interface CodeCardProps {
  title: string;
  code: string;
  explanation: string;
  shareMessage: string;
}

export function CodeCard({ title, code, explanation, shareMessage }: CodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showSuccess(t('institution.code.copied'));
  }

  function shareCode(): void {
    Share.share({ message: shareMessage }).catch(() =>
      showError(t('institution.code.shareFailed')),
    );
  }

  const isShort = code.length <= MAX_DISPLAY_LENGTH;
  return (
    <HeroCard eyebrow={title}>
      <Text
        testID="code"
        selectable
        variant={isShort ? 'display' : 'time'}
        color="onBrand"
        // A screen reader would pronounce the code as a word.
        accessibilityLabel={[...code].join(' ')}
        style={isShort ? styles.shortCode : styles.longCode}
      >
        {code}
      </Text>
      <Text color="onBrandMuted">{explanation}</Text>
      <FieldRow minFieldWidth={110}>
        <Button
          size="compact"
          variant="secondary"
          icon={Copy}
          label={t('common.copy')}
          accessibilityLabel={t('institution.code.copy')}
          onPress={copyCode}
        />
        <Button
          size="compact"
          variant="secondary"
          icon={Share2}
          label={t('common.share')}
          accessibilityLabel={t('institution.code.share')}
          onPress={shareCode}
        />
      </FieldRow>
    </HeroCard>
  );
}

export function JoinCodeCard({
  institution: { name, joinCode = '' },
}: {
  institution: Institution;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeCard
      title={t('institution.joinCode.title')}
      code={joinCode}
      explanation={t('institution.joinCode.explanation')}
      shareMessage={t('institution.joinCode.shareMessage', { name, code: joinCode })}
    />
  );
}

const styles = StyleSheet.create({
  shortCode: { letterSpacing: 6 },
  longCode: { letterSpacing: 2 },
});
