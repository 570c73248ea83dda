import type { ReactElement } from 'react';

import { SetupComplete } from '@/components/institution/SetupComplete';
import { SetupForm } from '@/components/institution/SetupForm';
import { useMe } from '@/hooks/use-me';

export default function InstitutionSetupScreen(): ReactElement {
  return useMe().data?.institutionId ? <SetupComplete /> : <SetupForm />;
}
