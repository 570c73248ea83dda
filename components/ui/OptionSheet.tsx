import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { RadioMark } from './RadioMark';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'tone' | 'disabled' | 'requiresNetwork'
> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  /** The current choice, or `null` for none yet. Without it the options are a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isChoice = value !== undefined;
  return (
    <Sheet {...sheetProps}>
      <ListGroup variant="flush">
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <ListRow
            key={optionValue}
            {...rowProps}
            {...(isChoice && {
              role: 'radio',
              'aria-checked': optionValue === value,
              trailing: <RadioMark isChecked={optionValue === value} />,
            })}
            title={label}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
