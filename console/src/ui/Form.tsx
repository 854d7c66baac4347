import type { FormEventHandler, ReactNode } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './States';
import { UnsavedGuard } from './UnsavedGuard';

interface PageFormProps {
  onSubmit: FormEventHandler<HTMLFormElement>;
  dirty: boolean;
  save: { isPending: boolean; error: Error | null };
  saveLabel: string;
  children: ReactNode;
}

/** A page's main form: its fields, a failed save, the Save button, and a question before leaving it unsaved. */
export function PageForm({ onSubmit, dirty, save, saveLabel, children }: PageFormProps) {
  return (
    <form noValidate onSubmit={onSubmit} className="flex min-w-0 grow flex-col gap-4">
      {children}
      <ErrorNotice error={save.error} />
      <Button type="submit" variant="primary" className="self-start" busy={save.isPending}>
        {saveLabel}
      </Button>
      <UnsavedGuard dirty={dirty} />
    </form>
  );
}

/** Fields side by side, as far as the window allows. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap gap-4 *:grow *:basis-44">{children}</div>;
}
