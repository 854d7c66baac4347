import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { classes } from './classes';

interface PageProps {
  title: string;
  description?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, description, back, actions, children }: PageProps) {
  return (
    <div className="mx-auto flex max-w-6xl flex-col gap-5">
      <title>{`${title} · MBA Prep admin`}</title>
      <div className="flex flex-wrap items-end justify-between gap-3">
        <div className="min-w-0">
          {back && (
            <Link to={back.to} className="link -mt-3 inline-flex min-h-11 items-center gap-1">
              <ArrowLeft size={16} /> {back.label}
            </Link>
          )}
          <h1 className="text-[28px] font-extrabold leading-9 tracking-tight [overflow-wrap:anywhere]">
            {title}
          </h1>
          {description && <p className="mt-1 text-secondary">{description}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </div>
      {children}
    </div>
  );
}

export function Heading({ children }: { children: ReactNode }) {
  return <h2 className="text-lg font-extrabold tracking-tight [overflow-wrap:anywhere]">{children}</h2>;
}

export function Card({
  title,
  className,
  children,
}: {
  title?: string;
  className?: string;
  children: ReactNode;
}) {
  return (
    <section className={classes('flex min-w-0 flex-col gap-4 rounded-row border bg-card p-5', className)}>
      {title && <Heading>{title}</Heading>}
      {children}
    </section>
  );
}
