import { listAdminTopics } from '@mba/domain/api/admin-bank';
import { SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { apiQuery } from '../../api/hooks';
import { SelectField } from '../../ui/Field';

// Every row of a table asks for its topic's name, and should not each start a reload.
const FRESH_MS = 30_000;

export const useTopics = () => useQuery({ ...apiQuery(listAdminTopics), staleTime: FRESH_MS });

export function TopicName({ topicId }: { topicId: string }) {
  return useTopics().data?.items.find(({ id }) => id === topicId)?.name;
}

type TopicSelectProps = Omit<ComponentProps<typeof SelectField>, 'label'> & {
  value: string;
  /** What choosing no topic means here. */
  blank: string;
  withArchived?: boolean;
};

/** Controlled, because its options arrive after it is first drawn. */
export function TopicSelect({ blank, withArchived, error, ...select }: TopicSelectProps) {
  const topics = useTopics();
  const offered = topics.data?.items.filter(
    ({ id, archived }) => withArchived || !archived || id === select.value,
  );
  return (
    <SelectField label="Topic" error={error ?? topics.error?.message} {...select}>
      <option value="">{blank}</option>
      {SECTIONS.map((section) => (
        <optgroup key={section} label={SECTION_NAMES[section]}>
          {offered
            ?.filter((topic) => topic.section === section)
            .map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
        </optgroup>
      ))}
    </SelectField>
  );
}
