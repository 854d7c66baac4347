import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsked = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function answer(agreed: boolean) {
  useAsked.getState()?.resolve(agreed);
  useAsked.setState(null, true);
}

/** Closes an open question as if the user had cancelled. */
export const dismissConfirm = () => answer(false);

/** Asks a yes-or-no question. Use it instead of Alert, which does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  dismissConfirm();
  return new Promise((resolve) => useAsked.setState({ ...question, resolve }, true));
}

export function ConfirmHost() {
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Dialog
      visible
      title={asked.title}
      message={asked.message}
      onClose={dismissConfirm}
      actions={
        <>
          <Button
            label={asked.confirmLabel}
            variant={asked.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={asked.cancelLabel ?? 'Cancel'} variant="secondary" onPress={dismissConfirm} />
        </>
      }
    />
  );
}
