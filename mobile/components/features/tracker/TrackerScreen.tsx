import { useState } from 'react';
import { Screen } from '@/components/layout';
import { Segmented } from '@/components/ui';
import { refreshTracker } from '@/src/services/tracker';
import { LiveTracker } from './LiveTracker';
import { TopicTracker } from './TopicTracker';

const TABS = [
  { value: 'topics', label: 'Topic-wise' },
  { value: 'live', label: 'Live' },
] as const;

export function TrackerScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('topics');
  return (
    <Screen onRefresh={refreshTracker}>
      <Segmented label="Tracker" options={TABS} value={tab} onChange={setTab} />
      {tab === 'topics' ? <TopicTracker /> : <LiveTracker />}
    </Screen>
  );
}
