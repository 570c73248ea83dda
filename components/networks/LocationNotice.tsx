import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOpenSettings } from '@/hooks/use-open-settings';
import type { LocationFailure } from '@/lib/location/locate-device';

interface LocationNoticeProps {
  header: ReactElement;
  failure: LocationFailure;
  onRetry: () => void;
}

/** Nearby without a position: the cause, how to fix it, and the code as another way to join. */
export function LocationNotice({ header, failure, onRetry }: LocationNoticeProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const isDenied = failure.status === 'denied';
  const canRetry = !isDenied || failure.canAskAgain;

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={KeyRound}
          label={t('networks.enterCode')}
          onPress={() => router.replace('/join')}
        />
      }
      footerCaption={t('networks.location.codeAlternative')}
    >
      <EmptyState
        icon={LocateOff}
        tone="warning"
        title={t(`networks.location.${failure.status}.title`)}
        message={t(`networks.location.${failure.status}.message`)}
        action={
          canRetry
            ? {
                variant: 'secondary',
                label: t(isDenied ? 'networks.location.allow' : 'common.retry'),
                onPress: onRetry,
              }
            : undefined
        }
      >
        {(isDenied || failure.status === 'servicesOff') && (
          <Button
            variant={canRetry ? 'link' : 'secondary'}
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
