import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';

interface FieldRowProps {
  children: ReactNode;
  /** The width under which the fields stack, at the default text size. */
  minFieldWidth?: number;
}

export function FieldRow({ children, minFieldWidth = 140 }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View
            key={field.key}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale }}
          >
            {field}
          </View>
        ))}
    </Row>
  );
}
