import { type ComponentProps, type ReactNode, useId } from 'react';
import { classes } from './classes';

interface Labelled {
  label: string;
  hint?: ReactNode;
  error?: string;
  className?: string;
}

type Control = Pick<ComponentProps<'input'>, 'id' | 'className' | 'aria-invalid' | 'aria-describedby'>;

function Field({
  label,
  hint,
  error,
  className,
  control,
}: Labelled & { control(props: Control): ReactNode }) {
  const id = useId();
  const note = error ?? hint;
  return (
    <div className={classes('flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className="font-semibold">
        {label}
      </label>
      {control({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': note ? `${id}-note` : undefined,
        className: classes(
          'min-h-11 w-full rounded-option border bg-page px-3 py-2 placeholder:text-secondary disabled:bg-muted',
          error ? 'border-wrong' : 'border-outline',
        ),
      })}
      {note && (
        <p
          id={`${id}-note`}
          role={error && 'alert'}
          className={error ? 'text-wrong' : 'text-xs text-secondary'}
        >
          {note}
        </p>
      )}
    </div>
  );
}

/** Each field takes react-hook-form's `register(name)` spread onto it, or `value` and `onChange`. */
export function TextField({ label, hint, error, className, ...rest }: Labelled & ComponentProps<'input'>) {
  return <Field {...{ label, hint, error, className }} control={(own) => <input {...own} {...rest} />} />;
}

export function TextArea({ label, hint, error, className, ...rest }: Labelled & ComponentProps<'textarea'>) {
  return (
    <Field
      {...{ label, hint, error, className }}
      control={(own) => <textarea rows={4} {...own} {...rest} />}
    />
  );
}

export function SelectField({ label, hint, error, className, ...rest }: Labelled & ComponentProps<'select'>) {
  return <Field {...{ label, hint, error, className }} control={(own) => <select {...own} {...rest} />} />;
}

/** A select's options from `{ value: label }`. */
export const optionsOf = (names: Record<string, string>) =>
  Object.entries(names).map(([value, name]) => (
    <option key={value} value={value}>
      {name}
    </option>
  ));

/** A checkbox, or with `type="radio"` a radio button. */
export function Checkbox({ label, className, ...rest }: { label: ReactNode } & ComponentProps<'input'>) {
  return (
    <label className={classes('flex min-h-11 min-w-11 cursor-pointer items-center gap-3', className)}>
      <input type="checkbox" className="size-5 shrink-0" {...rest} />
      {label}
    </label>
  );
}
