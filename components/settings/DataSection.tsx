import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/use-account';
import { useShareDownload } from '@/hooks/use-download';
import { useMe } from '@/hooks/use-me';
import type { User } from '@/lib/api/generated';
import { getDeviceDate } from '@/lib/format/wall-clock';

export function DataSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { refetch: refetchMe } = useMe();
  const dataExport = useShareDownload();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const institution = user.institutionName;

  function confirmDeletion(): void {
    // A co-manager may have left since the account was loaded, which changes the consequence.
    void refetchMe();
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow
          requiresNetwork
          icon={Download}
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          disabled={dataExport.isPending}
          trailing={dataExport.isPending ? <Spinner /> : undefined}
          onPress={() =>
            dataExport.mutate({ path: '/me/export', fileName: `wardline-${getDeviceDate()}.zip` })
          }
        />
        <ListRow
          requiresNetwork
          icon={Trash2}
          tone="danger"
          title={t('settings.deletion.action')}
          onPress={confirmDeletion}
        />
      </ListGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('settings.deletion.title')}
        confirmLabel={t('settings.deletion.confirm')}
        error={deletion.error}
        onConfirm={() => deletion.mutateAsync()}
        onClose={() => setIsConfirming(false)}
      >
        {user.isLastManager && (
          <Banner tone="danger" message={t('settings.deletion.lastManager', { institution })} />
        )}
        <Text color="onSurfaceVariant">{t(`settings.deletion.${user.role}`)}</Text>
        {!!institution && !user.isLastManager && (
          <Text color="onSurfaceVariant">
            {t('settings.deletion.coManagersRemain', { institution })}
          </Text>
        )}
      </ConfirmSheet>
    </>
  );
}
