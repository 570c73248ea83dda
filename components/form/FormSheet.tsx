import { type ReactElement, useState } from 'react';

import { Sheet, type SheetProps } from '@/components/ui/Sheet';

import { DiscardSheet } from './DiscardSheet';

interface FormSheetProps extends SheetProps {
  form: { hasUnsavedChanges: boolean; reset: () => void };
}

/** A sheet that asks before a dismissal loses what was typed in it. */
export function FormSheet({ form, visible, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        visible={visible && !isAsking}
        onClose={form.hasUnsavedChanges ? () => setIsAsking(true) : onClose}
      />
      <DiscardSheet
        visible={isAsking}
        onKeepEditing={() => setIsAsking(false)}
        onDiscard={() => {
          setIsAsking(false);
          form.reset();
          onClose();
        }}
      />
    </>
  );
}
