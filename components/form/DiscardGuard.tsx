import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** Asks before a back button or gesture leaves a screen whose form has unsaved changes. */
export function DiscardGuard({ form }: { form: { hasUnsavedChanges: boolean } }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardSheet
      visible={blockedAction !== undefined}
      onKeepEditing={() => setBlockedAction(undefined)}
      onDiscard={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
