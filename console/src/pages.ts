import {
  BadgeCheck,
  Bell,
  CalendarCheck,
  CircleHelp,
  FileUp,
  Flag,
  FolderTree,
  Layers,
  LayoutDashboard,
  Timer,
} from 'lucide-react';
import { DailyFourPage } from './features/daily-four/DailyFourPage';
import { MessagesPage } from './features/messages/MessagesPage';
import { ExpertsPage } from './features/experts/ExpertsPage';
import { ReportedPostsPage } from './features/moderation/ReportedPostsPage';
import { OverviewPage } from './features/overview/OverviewPage';
import { ImportPage } from './features/import/ImportPage';
import { NewQuestionPage, QuestionPage } from './features/questions/QuestionPage';
import { QuestionsPage } from './features/questions/QuestionsPage';
import { NewSetPage, SetPage } from './features/sets/SetPage';
import { SetsPage } from './features/sets/SetsPage';
import { EditTestPage, NewTestPage } from './features/tests/BuildTestPage';
import { TestPage } from './features/tests/TestPage';
import { TestsPage } from './features/tests/TestsPage';
import { TopicsPage } from './features/topics/TopicsPage';
import type { ConsolePage } from './shell/Sidebar';

/** Every page, one a line. Those with a `menu` are in the sidebar, in this order. */
export const PAGES: ConsolePage[] = [
  { path: '/', Component: OverviewPage, menu: { label: 'Overview', icon: LayoutDashboard } },
  { path: '/topics', Component: TopicsPage, menu: { label: 'Topics', icon: FolderTree } },
  { path: '/questions', Component: QuestionsPage, menu: { label: 'Questions', icon: CircleHelp } },
  { path: '/questions/new', Component: NewQuestionPage },
  { path: '/questions/:id', Component: QuestionPage },
  { path: '/sets', Component: SetsPage, menu: { label: 'Sets', icon: Layers } },
  { path: '/sets/new', Component: NewSetPage },
  { path: '/sets/:id', Component: SetPage },
  { path: '/import', Component: ImportPage, menu: { label: 'Import', icon: FileUp } },
  { path: '/tests', Component: TestsPage, menu: { label: 'Tests', icon: Timer } },
  { path: '/tests/new', Component: NewTestPage },
  { path: '/tests/:id', Component: TestPage },
  { path: '/tests/:id/edit', Component: EditTestPage },
  { path: '/daily-four', Component: DailyFourPage, menu: { label: 'Daily four', icon: CalendarCheck } },
  { path: '/messages', Component: MessagesPage, menu: { label: 'Messages', icon: Bell } },
  { path: '/reports', Component: ReportedPostsPage, menu: { label: 'Reported posts', icon: Flag } },
  { path: '/experts', Component: ExpertsPage, menu: { label: 'Experts', icon: BadgeCheck } },
];
