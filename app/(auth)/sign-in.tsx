import type { ReactElement } from 'react';

import { SignInForm } from '@/components/auth/SignInForm';
import { WelcomeLayout } from '@/components/auth/WelcomeLayout';

export default function SignInScreen(): ReactElement {
  return (
    <WelcomeLayout>
      <SignInForm />
    </WelcomeLayout>
  );
}
