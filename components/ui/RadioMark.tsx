import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      size={22}
      color={isChecked ? 'accent' : 'outline'}
    />
  );
}
