import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/use-toast';
import { createStyles, radius, spacing } from '@/lib/theme';

export function CalendarLinkCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showSuccess, showError } = useToast();

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    showSuccess(t('common.copied'));
  }

  return (
    <>
      <Card>
        <Text variant="eyebrow">{t('schedule.calendar.link')}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant" selectable style={styles.url}>
          {url}
        </Text>
        <Row wrap>
          <Button
            variant="secondary"
            size="compact"
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyLink().catch(showError)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size="compact"
            icon={Share2}
            label={t('common.share')}
            // Not awaited: on iOS it never settles if the user picks an app and then cancels there.
            onPress={() => void Share.share({ message: url }).catch(showError)}
            style={styles.button}
          />
        </Row>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t('schedule.calendar.pasteHint')}
        </Text>
      </Card>
      <Banner tone="warning" icon={Lock} message={t('schedule.calendar.shownOnce')} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  url: { padding: spacing.md, borderRadius: radius.sm, backgroundColor: colors.surfaceVariant },
  button: { flexGrow: 1 },
}));
