import { Archive, ArchiveRestore } from 'lucide-react';
import { useState } from 'react';
import { useAction } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';

interface ArchiveButtonProps {
  thing: 'question' | 'set';
  archived: boolean;
  toggle(): Promise<unknown>;
}

export function ArchiveButton({ thing, archived, toggle }: ArchiveButtonProps) {
  const [asking, setAsking] = useState(false);
  const action = useAction(toggle, { onDone: () => setAsking(false) });
  const verb = archived ? 'Restore' : 'Archive';
  function ask() {
    action.reset();
    setAsking(true);
  }
  return (
    <>
      <Button icon={archived ? ArchiveRestore : Archive} onClick={ask}>
        {verb}
      </Button>
      {asking && (
        <ConfirmDialog
          title={`${verb} this ${thing}?`}
          confirmLabel={verb}
          action={action}
          onConfirm={() => action.mutate()}
          onClose={() => setAsking(false)}
        >
          {archived
            ? 'It goes back into its pool.'
            : 'It leaves practice and cannot go into a new test. A test that already holds it keeps it.'}
        </ConfirmDialog>
      )}
    </>
  );
}
