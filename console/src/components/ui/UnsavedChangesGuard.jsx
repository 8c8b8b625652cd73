import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before the user leaves the page or closes the tab while `isDirty`. A navigation right after
 * a save passes `{state: {isSaved: true}}`, since `isDirty` may not have been rendered again yet.
 */
export function UnsavedChangesGuard({ isDirty }) {
  // The router supports one blocker, so a clean form registers none.
  return isDirty ? <NavigationBlocker /> : null;
}

function NavigationBlocker() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      currentLocation.pathname !== nextLocation.pathname &&
      (historyAction === 'POP' || !nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => event.preventDefault());
  return (
    <DiscardDialog
      isOpen={blocker.state === 'blocked'}
      onDiscard={blocker.proceed}
      onKeep={blocker.reset}
    />
  );
}
