import { IconButton, showErrorToast } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { buildRosterFile } from '../rosterFile';

/**
 * Builds the file from the loaded roster, so that it also works offline.
 *
 * @param {{ session: import('../api').SessionWithRoster }} props
 */
export function ShareRosterButton({ session }) {
  const { shareFile } = usePlatform();

  function shareRoster() {
    shareFile(buildRosterFile(session)).catch(() =>
      showErrorToast({ message: "We couldn't share the roster. Try again." }),
    );
  }

  return <IconButton icon="share" label="Share roster as a spreadsheet" onPress={shareRoster} />;
}
