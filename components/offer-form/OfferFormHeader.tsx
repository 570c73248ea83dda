import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMe } from '@/hooks/use-me';

export function OfferFormHeader({ title }: { title: string }): ReactElement {
  const institutionName = useMe().data?.institutionName;
  return (
    <ScreenHeader
      variant="back"
      fallbackHref="/manager/offers"
      eyebrow={institutionName}
      title={title}
    />
  );
}
