import type { ReactElement, ReactNode } from 'react';

import { InboxButton } from '@/components/notifications/InboxButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInstitution } from '@/hooks/use-institution';
import { useMe } from '@/hooks/use-me';

import { SuspendedState } from './SuspendedState';

interface ManagerTabScreenProps {
  title: string;
  /** A list that scrolls by itself. */
  children: ReactNode;
  floatingButton?: ReactNode;
}

export function ManagerTabScreen({
  title,
  children,
  floatingButton,
}: ManagerTabScreenProps): ReactElement {
  const institution = useInstitution();
  const institutionName = useMe().data?.institutionName;
  const header = <ScreenHeader eyebrow={institutionName} title={title} actions={<InboxButton />} />;

  if (institution.data?.suspended) {
    return (
      <Screen header={header} onRefresh={() => institution.refetch()}>
        <SuspendedState />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header} floatingButton={floatingButton}>
      {children}
    </Screen>
  );
}
