import { GraduationCap } from 'lucide-react';

export function Brand() {
  return (
    <div className="flex items-center gap-3">
      <span className="rounded-option bg-gradient-to-br from-brand-from to-brand-to p-2 text-on-fill">
        <GraduationCap />
      </span>
      <div>
        <p className="text-lg font-extrabold leading-6 tracking-tight">MBA Prep</p>
        <p className="caps">Admin</p>
      </div>
    </div>
  );
}
