import { BANK_LIMITS, type SetFilter } from '@mba/domain/api/admin-bank';
import { SECTION_NAMES } from '@mba/domain/exams';
import type { ChangeEvent, ReactNode } from 'react';
import { optionsOf, SelectField, TextField } from '../../ui/Field';
import { POOL_NAMES } from './names';
import { TopicSelect } from './topics';

export type Filters = Omit<SetFilter, 'cursor'>;

interface BankFiltersProps {
  filters: Filters;
  onChange(name: keyof Filters, value: string | undefined): void;
  withPool?: boolean;
  children?: ReactNode;
}

export function BankFilters({ filters, onChange, withPool, children }: BankFiltersProps) {
  const set =
    (name: keyof Filters) =>
    ({ target }: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
      onChange(name, target.value || undefined);
  return (
    <div role="search" className="flex flex-wrap gap-3 *:grow *:basis-32">
      <TextField
        label="Search"
        type="search"
        className="!basis-56"
        maxLength={BANK_LIMITS.search}
        value={filters.search ?? ''}
        onChange={set('search')}
      />
      {withPool && (
        <SelectField label="Pool" value={filters.pool ?? ''} onChange={set('pool')}>
          {optionsOf({ '': 'All pools', ...POOL_NAMES })}
        </SelectField>
      )}
      <SelectField label="Section" value={filters.section ?? ''} onChange={set('section')}>
        {optionsOf({ '': 'All sections', ...SECTION_NAMES })}
      </SelectField>
      <TopicSelect blank="All topics" withArchived value={filters.topicId ?? ''} onChange={set('topicId')} />
      {children}
    </div>
  );
}
