import { TrackerScreen } from '@/components/features/tracker/TrackerScreen';

export function Tracker() {
  return <TrackerScreen />;
}
