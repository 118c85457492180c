import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the screen is left while `hasChanges`. FormScreen includes it.
 *
 * @param {{ hasChanges: boolean }} props
 */
export function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  // A save can navigate one render before `hasChanges` turns false; that navigation resumes here.
  useEffect(() => {
    if (blockedAction && !hasChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasChanges, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      worksOffline
      isOpen={hasChanges && blockedAction !== null}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
