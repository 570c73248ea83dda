import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Form } from '@/hooks/use-form';

import { FormError } from './FormError';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  form: Pick<Form<unknown>, 'submit' | 'isSubmitting' | 'errorMessage'>;
}

/** A form's main button, under the reason why its last submission failed. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      <FormError form={form} />
      <Button requiresNetwork loading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
