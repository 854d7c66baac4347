import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './Dialog';

/** Pass to `navigate` after a save, to leave without the question. */
export const AFTER_SAVE = { state: 'saved' };

/** Asks before a form with unsaved changes is left. One to a page. */
export function UnsavedGuard({ dirty }: { dirty: boolean }) {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      dirty && (historyAction === 'POP' || nextLocation.state !== AFTER_SAVE.state),
  );
  useBeforeUnload((event) => dirty && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      confirmLabel="Discard changes"
      danger
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      What you changed on this page will be lost.
    </ConfirmDialog>
  );
}
