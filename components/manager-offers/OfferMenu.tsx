import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { useCancelOffer, useDeleteDraftOffer } from '@/hooks/use-managed-offers';
import { useToast } from '@/hooks/use-toast';
import type { Offer } from '@/lib/api/generated';
import { isOfferEditable, isOfferLive } from '@/lib/manager-offers/offer-state';
import { navigateBack } from '@/lib/navigation';

type MenuAction = 'edit' | 'duplicate' | 'cancel' | 'delete';

export function OfferMenu({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const cancellation = useCancelOffer(offer.id);
  const deletion = useDeleteDraftOffer(offer.id, () => {
    closeSheet();
    showSuccess(t('managerOffers.deleteDraft.done'));
    navigateBack('/manager/offers');
  });

  const destructive = { tone: 'danger', requiresNetwork: true } as const;
  const options: (Option<MenuAction> | false)[] = [
    isOfferEditable(offer, now) && { value: 'edit', label: t('common.edit'), icon: Pencil },
    { value: 'duplicate', label: t('managerOffers.duplicate'), icon: Copy },
    isOfferLive(offer, now) && {
      value: 'cancel',
      label: t('managerOffers.cancel.action'),
      icon: Ban,
      ...destructive,
    },
    offer.status === 'draft' && {
      value: 'delete',
      label: t('managerOffers.deleteDraft.action'),
      icon: Trash2,
      ...destructive,
    },
  ];

  function runAction(action: MenuAction): void {
    if (action === 'edit') return router.push(`/manager/offer/${offer.id}/edit`);
    if (action === 'duplicate') return router.push(`/manager/offer/new?sourceId=${offer.id}`);
    cancellation.reset();
    deletion.reset();
    setOpenSheet(action);
  }

  async function cancelOffer(): Promise<void> {
    await cancellation.mutateAsync();
    closeSheet();
    showSuccess(t('managerOffers.cancel.done'));
  }

  const affectedCount = offer.filled + (offer.waitingCount ?? 0);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        visible={openSheet === 'menu'}
        title={offer.department}
        options={options.filter((option) => option !== false)}
        onSelect={runAction}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'cancel'}
        title={t('managerOffers.cancel.title')}
        message={
          affectedCount > 0
            ? t('managerOffers.cancel.message', { count: affectedCount })
            : t('managerOffers.cancel.messageWithoutApplicants')
        }
        confirmLabel={t('managerOffers.cancel.action')}
        cancelLabel={t('managerOffers.cancel.keep')}
        error={cancellation.error}
        onConfirm={cancelOffer}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('managerOffers.deleteDraft.title')}
        message={t('managerOffers.deleteDraft.message')}
        confirmLabel={t('managerOffers.deleteDraft.action')}
        error={deletion.error}
        onConfirm={() => deletion.mutateAsync()}
        onClose={closeSheet}
      />
    </>
  );
}
