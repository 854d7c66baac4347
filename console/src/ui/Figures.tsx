import type { ReactNode } from 'react';

/** Labelled values in a wrapping row. */
export function Figures({ values }: { values: Record<string, ReactNode> }) {
  return (
    <dl className="flex flex-wrap gap-x-10 gap-y-4">
      {Object.entries(values).map(([label, value]) => (
        <div key={label}>
          <dt className="caps">{label}</dt>
          <dd className="mt-1 text-base font-semibold">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
