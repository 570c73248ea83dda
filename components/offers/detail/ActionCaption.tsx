import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function ActionCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="onSurfaceMuted" align="center">
      {text}
    </Text>
  );
}
