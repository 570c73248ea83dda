import { useRef } from 'react';

import { getFieldErrorMessages } from '@/lib/api/api-error';
import type { OfferPreview } from '@/lib/api/generated';
import {
  offerFieldByRequestField,
  offerSchema,
  type OfferFormValues,
  type OfferSubmission,
} from '@/lib/validation/offer';

import { useForm, type Form } from './use-form';
import { useOfferPreview } from './use-managed-offers';

export interface OfferForm extends Form<OfferFormValues> {
  preview: OfferPreview | undefined;
  save: () => Promise<void>;
  publish: () => Promise<void>;
}

/** The offer form, with the server's preview and its objections shown before any submission. */
export function useOfferForm(
  initialValues: OfferFormValues,
  onSubmit: (submission: OfferSubmission, shouldPublish: boolean) => Promise<void>,
): OfferForm {
  const shouldPublishRef = useRef(false);
  const form = useForm({
    schema: offerSchema,
    initialValues,
    fieldByRequestField: offerFieldByRequestField,
    onSubmit: (submission) => onSubmit(submission, shouldPublishRef.current),
  });
  const { preview, error } = useOfferPreview(form.values);
  const previewErrors = error ? getFieldErrorMessages(error) : {};

  async function submit(shouldPublish: boolean): Promise<void> {
    if (form.isSubmitting) return;
    shouldPublishRef.current = shouldPublish;
    await form.submit();
  }

  return {
    ...form,
    preview,
    getField: (name) => {
      const field = form.getField(name);
      return { ...field, error: field.error ?? previewErrors[name] };
    },
    save: () => submit(false),
    publish: () => submit(true),
  };
}
