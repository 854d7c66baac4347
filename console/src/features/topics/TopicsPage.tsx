import { type AdminTopic, type TopicChange, updateTopic } from '@mba/domain/api/admin-bank';
import { groupDigits } from '@mba/domain/characters';
import { POOLS, type Section, SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { Archive, ArchiveRestore, ArrowDown, ArrowUp, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { Heading, Page } from '../../ui/Page';
import { ErrorNotice, QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { POOL_NAMES } from '../bank/names';
import { useTopics } from '../bank/topics';
import { type NamedTopic, TopicDialog } from './TopicDialog';

const FACTS: Column<AdminTopic>[] = [
  {
    header: 'Topic',
    className: 'w-full min-w-40',
    cell: ({ name, archived }) => (
      <>
        <span className="mr-2 font-semibold [overflow-wrap:anywhere]">{name}</span>
        {archived && <Badge tone="warning">Archived</Badge>}
      </>
    ),
  },
  ...POOLS.map((pool) => ({
    header: POOL_NAMES[pool],
    className: 'text-right',
    cell: ({ counts }: AdminTopic) => groupDigits(counts[pool]),
  })),
];

function SectionTopics({ section, topics }: { section: Section; topics: AdminTopic[] }) {
  const [naming, setNaming] = useState<NamedTopic | null>(null);
  const change = useAction(({ id, ...body }: TopicChange & { id: string }) =>
    call(updateTopic, { params: { id }, body }),
  );
  const actions: Column<AdminTopic> = {
    header: 'Actions',
    cell: ({ id, name, archived }, index) => (
      <div className="flex">
        <IconButton
          label={`Move ${name} up`}
          icon={ArrowUp}
          disabled={index === 0}
          onClick={() => change.mutate({ id, move: 'up' })}
        />
        <IconButton
          label={`Move ${name} down`}
          icon={ArrowDown}
          disabled={index === topics.length - 1}
          onClick={() => change.mutate({ id, move: 'down' })}
        />
        <IconButton label={`Rename ${name}`} icon={Pencil} onClick={() => setNaming({ id, section, name })} />
        <IconButton
          label={`${archived ? 'Restore' : 'Archive'} ${name}`}
          icon={archived ? ArchiveRestore : Archive}
          onClick={() => change.mutate({ id, archived: !archived })}
        />
      </div>
    ),
  };
  const title = SECTION_NAMES[section];
  return (
    <section className="flex flex-col gap-3">
      <div className="flex items-center justify-between">
        <Heading>{title}</Heading>
        <Button
          icon={Plus}
          aria-label={`Add a topic to ${title}`}
          onClick={() => setNaming({ section, name: '' })}
        >
          Add a topic
        </Button>
      </div>
      <ErrorNotice error={change.error} />
      <Table
        label={`${title} topics`}
        columns={[...FACTS, actions]}
        rows={topics}
        rowKey={({ id }) => id}
        empty={{ title: 'No topics yet', hint: 'Add one, then write or import its questions.' }}
      />
      {naming && <TopicDialog topic={naming} onClose={() => setNaming(null)} />}
    </section>
  );
}

export function TopicsPage() {
  return (
    <Page
      title="Topics"
      description="In the app's order, with the questions in each pool. An archived topic leaves practice."
    >
      <QueryState query={useTopics()}>
        {({ items }) =>
          SECTIONS.map((section) => (
            <SectionTopics
              key={section}
              section={section}
              topics={items.filter((topic) => topic.section === section)}
            />
          ))
        }
      </QueryState>
    </Page>
  );
}
