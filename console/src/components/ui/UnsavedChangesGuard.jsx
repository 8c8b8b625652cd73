import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before the user leaves the page or closes the tab while `isDirty`. A navigation right after
 * a save passes `{state: {isSaved: true}}`, since `isDirty` may not have been rendered again yet.
 */
export function UnsavedChangesGuard({ isDirty, textKey }) {
  // The router supports one blocker, so a clean form registers none.
  return isDirty ? <NavigationBlocker textKey={textKey} /> : null;
}

function NavigationBlocker({ textKey }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      currentLocation.pathname !== nextLocation.pathname &&
      (historyAction === 'POP' || !nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => event.preventDefault());
  return (
    <DiscardDialog
      textKey={textKey}
      isOpen={blocker.state === 'blocked'}
      onDiscard={blocker.proceed}
      onKeep={blocker.reset}
    />
  );
}
