import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import type { Manager } from '@/lib/api/generated';
import { formatEmail } from '@/lib/format/email';

import { RemoveManagerSheet } from './RemoveManagerSheet';

export function ManagerList({
  institutionId,
  managers,
}: {
  institutionId: string;
  managers: Manager[];
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const userId = useMe().data?.id;
  const [removedManager, setRemovedManager] = useState<Manager>();
  const [isConfirming, setIsConfirming] = useState(false);
  const currentManager = managers.find((manager) => manager.userId === userId);

  function confirmRemoval(manager: Manager): void {
    setRemovedManager(manager);
    setIsConfirming(true);
  }

  return (
    <>
      <SectionHeader title={t('institution.managers.count', { count: managers.length })} />
      <ListGroup>
        {managers.map((manager) => {
          const name = manager.displayName ?? manager.email;
          return (
            <ListRow
              key={manager.userId}
              leading={<Avatar name={name} />}
              title={manager.displayName ?? formatEmail(manager.email)}
              subtitle={manager.displayName && formatEmail(manager.email)}
              trailing={
                manager === currentManager && (
                  <Chip tone="accent" label={t('institution.managers.you')} />
                )
              }
              action={
                manager !== currentManager && (
                  <IconButton
                    icon={UserRoundMinus}
                    color="danger"
                    label={t('institution.managers.remove.action', { name })}
                    disabled={!isOnline}
                    onPress={() => confirmRemoval(manager)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <Text variant="bodySmall" color="onSurfaceMuted">
        {t('institution.managers.explanation')}
      </Text>
      {currentManager && managers.length > 1 && (
        <Button
          variant="dangerSecondary"
          disabled={!isOnline}
          label={t('institution.managers.leave.action')}
          onPress={() => confirmRemoval(currentManager)}
        />
      )}
      {removedManager && (
        <RemoveManagerSheet
          visible={isConfirming}
          institutionId={institutionId}
          manager={removedManager}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
