import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { spacing } from '@/lib/theme';

export function RemoveButton(props: { label: string; onPress: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <IconButton
      {...props}
      variant="plain"
      color="onSurfaceMuted"
      icon={Trash2}
      disabled={!isOnline}
      style={{ marginHorizontal: -spacing.sm }}
    />
  );
}
