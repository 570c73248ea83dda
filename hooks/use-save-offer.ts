import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { toApiError } from '@/lib/api/api-error';
import type { Offer, UpdateOfferRequest } from '@/lib/api/generated';
import { getChangedFields } from '@/lib/changed-fields';
import { getOfferFields } from '@/lib/manager-offers/form-values';
import { saveNewOffer, type SaveResult } from '@/lib/manager-offers/save-offer';
import type { OfferFields, OfferSubmission } from '@/lib/validation/offer';

import { usePublishOffer, useUpdateOffer } from './use-managed-offers';

interface OfferCreation {
  createOffer: (submission: OfferSubmission, shouldPublish: boolean) => Promise<SaveResult>;
  /** True after a failure with an unknown outcome: the server may have stored that attempt. */
  hasUnconfirmedAttempt: boolean;
}

function isOutcomeUnknown(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === undefined || status >= 500;
}

/** Creates at most one offer or series, however often the form is edited and submitted. */
export function useOfferCreation(): OfferCreation {
  const [id] = useState(randomUUID);
  const [hasUnconfirmedAttempt, setHasUnconfirmedAttempt] = useState(false);
  const mutation = useMutation({
    mutationFn: saveNewOffer,
    onError: (error) => {
      if (isOutcomeUnknown(error)) setHasUnconfirmedAttempt(true);
    },
    meta: { invalidates: ['offer'] },
  });
  return {
    hasUnconfirmedAttempt,
    createOffer: (submission, shouldPublish) =>
      mutation.mutateAsync({
        ...submission,
        id,
        shouldPublish,
        // A refused publication leaves its draft behind, so any failure counts for a single offer.
        isRetry: submission.recurrence ? hasUnconfirmedAttempt : !mutation.isIdle,
      }),
  };
}

/** Sends only the fields that this form changed, which keeps a co-manager's concurrent edits. */
export function useOfferEdit(
  initialOffer: Offer,
): (fields: OfferFields, shouldPublish: boolean) => Promise<Offer> {
  const update = useUpdateOffer(initialOffer.id);
  const publish = usePublishOffer(initialOffer.id);
  const sentFieldNames = useRef(new Set<string>());

  return async (fields, shouldPublish) => {
    // A field that an earlier attempt sent may be stored, so it is sent even if reverted since.
    const changedFields = getChangedFields(getOfferFields(initialOffer), fields);
    Object.keys(changedFields).forEach((name) => sentFieldNames.current.add(name));
    const changes: UpdateOfferRequest = Object.fromEntries(
      Object.entries(fields).filter(([name]) => sentFieldNames.current.has(name)),
    );
    const offer = await update.mutateAsync(changes);
    return shouldPublish ? publish.mutateAsync() : offer;
  };
}
