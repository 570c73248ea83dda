import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseSeat, useSelectApplicant } from '@/hooks/use-applicants';
import { useToast } from '@/hooks/use-toast';
import { hasErrorCode } from '@/lib/api/api-error';
import type { Application, OfferStatus } from '@/lib/api/generated';

import { ApplicantActionsContext, type ApplicantActions } from './applicant-actions';
import { getApplicantName, ReleaseSeatSheet, SelectionWarningSheet } from './ApplicantSheets';

interface ApplicantActionsProviderProps {
  offerStatus: OfferStatus;
  children: ReactNode;
}

/** Holds the sheets and requests of the applicant cards, which the list recycles. */
export function ApplicantActionsProvider({
  offerStatus,
  children,
}: ApplicantActionsProviderProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { mutateAsync: sendSelection } = useSelectApplicant();
  const { mutateAsync: sendRelease, reset: resetRelease, error: releaseError } = useReleaseSeat();
  const [openSheet, setOpenSheet] = useState<'warning' | 'release'>();
  // Outlives `openSheet`, because a sheet shows its content while it closes.
  const [sheetApplication, setSheetApplication] = useState<Application>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const selectApplicant = useCallback(
    async (application: Application): Promise<void> => {
      const name = getApplicantName(application);
      try {
        await sendSelection(application);
        showSuccess(t('managerOffers.select.done', { name }));
      } catch (error) {
        const isUnavailable = hasErrorCode(error, 'shift_overlap');
        showError(isUnavailable ? t('managerOffers.select.unavailable', { name }) : error);
      }
    },
    [sendSelection, showError, showSuccess, t],
  );

  async function releaseSeat(application: Application): Promise<void> {
    await sendRelease(application);
    closeSheet();
    showSuccess(t('managerOffers.release.done'));
  }

  const actions = useMemo((): ApplicantActions => {
    async function onSelect(application: Application): Promise<void> {
      if (!application.warnings?.length) return selectApplicant(application);
      setSheetApplication(application);
      setOpenSheet('warning');
    }
    function onRelease(application: Application): void {
      resetRelease();
      setSheetApplication(application);
      setOpenSheet('release');
    }
    if (offerStatus === 'open') return { onSelect, onRelease };
    return offerStatus === 'filled' ? { onRelease } : {};
  }, [offerStatus, resetRelease, selectApplicant]);

  return (
    <ApplicantActionsContext value={actions}>
      {children}
      {sheetApplication && (
        <>
          <SelectionWarningSheet
            application={sheetApplication}
            visible={openSheet === 'warning'}
            onConfirm={() => selectApplicant(sheetApplication).then(closeSheet)}
            onClose={closeSheet}
          />
          <ReleaseSeatSheet
            application={sheetApplication}
            visible={openSheet === 'release'}
            error={releaseError}
            onConfirm={() => releaseSeat(sheetApplication)}
            onClose={closeSheet}
          />
        </>
      )}
    </ApplicantActionsContext>
  );
}
