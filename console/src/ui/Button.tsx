import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';
import { classes } from './classes';

const VARIANTS = {
  primary: 'bg-brand-from bg-gradient-to-br from-brand-from to-brand-to text-on-fill hover:brightness-110',
  secondary: 'border border-outline bg-page hover:bg-muted',
  quiet: 'text-secondary hover:bg-muted hover:text-text',
  danger: 'bg-wrong text-on-fill hover:brightness-110',
};

interface Look {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
}

export const buttonLook = (variant: Look['variant'] = 'secondary', className?: string) =>
  classes(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-full px-5 font-semibold',
    'active:scale-[0.96] disabled:pointer-events-none disabled:opacity-50 motion-safe:transition-transform',
    VARIANTS[variant],
    className,
  );

type ButtonProps = ComponentProps<'button'> & Look & { busy?: boolean };

export function Button({ variant, icon: Icon, busy, disabled, className, children, ...rest }: ButtonProps) {
  return (
    <button type="button" disabled={disabled || busy} className={buttonLook(variant, className)} {...rest}>
      {busy ? <LoaderCircle size={18} className="motion-safe:animate-spin" /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...rest }: ButtonProps & { label: string; icon: LucideIcon }) {
  return <Button variant="quiet" className="w-11 px-0" aria-label={label} title={label} {...rest} />;
}

export function ButtonLink({ variant, icon: Icon, className, children, ...rest }: LinkProps & Look) {
  return (
    <Link className={buttonLook(variant, className)} {...rest}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}
