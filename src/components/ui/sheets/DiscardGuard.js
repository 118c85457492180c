import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

// A mutation's success renders one timer after its callback has navigated. Without this delay the
// sheet would open in between, and stay on screen after the form has gone.
const PROMPT_DELAY_MS = 50;

/**
 * Asks before the screen is left while `hasChanges`. FormScreen includes it.
 *
 * @param {{ hasChanges: boolean }} props
 */
export function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => {
    setTimeout(() => setBlockedAction(data.action), PROMPT_DELAY_MS);
  });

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
