import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import {
  type ApiErrorCode,
  getErrorMessage,
  getFieldErrorMessages,
  toApiError,
} from '@/lib/api/api-error';
import { playOutcomeHaptic } from '@/lib/haptics';
import { getIssueMessages } from '@/lib/validation/issue-messages';

export interface FieldBinding<Value> {
  value: Value;
  /** A translated message, present once the user has left the field or submitted the form. */
  error?: string;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

type FieldName<Values> = keyof Values & string;

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. A rejection is shown and the values are kept. */
  onSubmit: (output: Output) => Promise<unknown>;
  /** Shows a refusal such as `email_taken` under a field instead of in `errorMessage`. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, FieldName<Values>>>;
  /** Maps a request field to the form field that feeds it, where their names differ. */
  fieldByRequestField?: Record<string, FieldName<Values>>;
}

export interface Form<Values> {
  values: Values;
  getField: <Name extends FieldName<Values>>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
  /** Clears edits and errors; `values` replaces `initialValues`. */
  reset: (values?: Values) => void;
  submit: () => Promise<void>;
  isValid: boolean;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** Why the last submission failed, for `FormError`. */
  errorMessage: string | undefined;
}

interface Rejection<Values> {
  error: unknown;
  values: Values;
}

export function useForm<Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
  fieldByErrorCode = {},
  fieldByRequestField = {},
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation();
  const [rejection, setRejection] = useState<Rejection<Values>>();

  const formik = useFormik<Values>({
    initialValues,
    // Messages are derived while rendering, so Formik validates only to gate a submission.
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => getIssueMessages(schema, values) as FormikErrors<Values>,
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(schema.parse(values));
        helpers.resetForm({ values });
      } catch (error) {
        setRejection({ error, values });
        playOutcomeHaptic('error');
      }
    },
  });

  /** The server's messages by form field, for the fields that this form has. */
  function getRejectedFields(error: unknown): Record<string, string> {
    const messages = getFieldErrorMessages(error);
    const refusedField = fieldByErrorCode[toApiError(error).code];
    if (refusedField) messages[refusedField] = getErrorMessage(error);
    return Object.fromEntries(
      Object.entries(messages)
        .map(([name, message]) => [fieldByRequestField[name] ?? name, message] as const)
        .filter(([name]) => name in initialValues),
    );
  }

  const issueMessages = getIssueMessages(schema, formik.values);
  const rejectedFields = rejection ? getRejectedFields(rejection.error) : {};
  const isValid = Object.keys(issueMessages).length === 0;

  function getFieldError(name: FieldName<Values>): string | undefined {
    const isVisited = formik.submitCount > 0 || Boolean(formik.touched[name]);
    if (isVisited && issueMessages[name]) return issueMessages[name];
    return rejection?.values[name] === formik.values[name] ? rejectedFields[name] : undefined;
  }

  function getFormError(): string | undefined {
    if (rejection && Object.keys(rejectedFields).length === 0)
      return getErrorMessage(rejection.error);
    const fieldNames = Object.keys(initialValues) as FieldName<Values>[];
    const hasFieldError = formik.submitCount > 0 && fieldNames.some(getFieldError);
    return hasFieldError ? t('common.form.checkFields') : undefined;
  }

  return {
    values: formik.values,
    getField: (name) => ({
      value: formik.values[name],
      error: getFieldError(name),
      onChange: (value) => void formik.setFieldValue(name, value),
      onBlur: () => {
        // Passing through a field without editing it is not a mistake yet.
        if (formik.values[name] !== formik.initialValues[name]) void formik.setFieldTouched(name);
      },
    }),
    // Formik's setValues reads the last rendered values, so a second call would undo the first.
    setValues: (changes) =>
      Object.entries(changes).forEach(([name, value]) => void formik.setFieldValue(name, value)),
    reset: (values) => {
      setRejection(undefined);
      formik.resetForm(values && { values });
    },
    submit: async () => {
      if (formik.isSubmitting) return;
      Keyboard.dismiss();
      setRejection(undefined);
      if (!isValid) playOutcomeHaptic('error');
      await formik.submitForm();
    },
    isValid,
    isSubmitting: formik.isSubmitting,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    errorMessage: getFormError(),
  };
}
