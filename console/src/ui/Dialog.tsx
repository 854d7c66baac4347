import { X } from 'lucide-react';
import { type ReactNode, useEffect, useId, useRef } from 'react';
import { createPortal } from 'react-dom';
import { Button, IconButton } from './Button';
import { classes } from './classes';
import { ErrorNotice } from './States';

interface DialogProps {
  title: string;
  /** Without this the dialog cannot be dismissed. */
  onClose?(): void;
  wide?: boolean;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered: `{asking && <Dialog … />}`. */
export function Dialog({ title, onClose, wide, footer, children }: DialogProps) {
  const element = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement;
    element.current?.showModal();
    element.current?.querySelector<HTMLElement>('input:enabled, textarea:enabled')?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return createPortal(
    <dialog
      ref={element}
      aria-labelledby={titleId}
      // React bubbles these through the portal, to any form or dialog that holds this one.
      onSubmit={(event) => event.stopPropagation()}
      onClose={(event) => {
        event.stopPropagation();
        if (onClose) onClose();
        else event.currentTarget.showModal();
      }}
      className={classes(
        'w-[calc(100%-1.5rem)] flex-col rounded-row border bg-page text-text backdrop:bg-[#000]/60 open:flex',
        wide ? 'h-full max-w-5xl' : 'max-w-lg',
      )}
    >
      <div className="flex min-h-16 shrink-0 items-center justify-between gap-3 pl-6 pr-3 pt-2">
        <h2 id={titleId} className="text-xl font-extrabold tracking-tight">
          {title}
        </h2>
        {onClose && <IconButton label="Close" icon={X} onClick={onClose} />}
      </div>
      <div className="flex grow flex-col gap-4 overflow-y-auto px-6 pb-6 pt-1">{children}</div>
      {footer && (
        <div className="flex flex-wrap items-center justify-end gap-3 border-t px-6 py-4">{footer}</div>
      )}
    </dialog>,
    document.body,
  );
}

interface ConfirmProps {
  title: string;
  confirmLabel: string;
  danger?: boolean;
  /** The write that confirming starts, for its progress and its failure. */
  action?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  danger,
  action,
  onConfirm,
  children,
  ...dialog
}: ConfirmProps) {
  const footer = (
    <>
      <Button onClick={dialog.onClose}>Cancel</Button>
      <Button variant={danger ? 'danger' : 'primary'} busy={action?.isPending} onClick={onConfirm}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog {...dialog} footer={footer}>
      <div className="text-secondary [overflow-wrap:anywhere]">{children}</div>
      <ErrorNotice error={action?.error ?? null} />
    </Dialog>
  );
}
