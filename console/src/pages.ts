import { LayoutDashboard } from 'lucide-react';
import { OverviewPage } from './features/overview/OverviewPage';
import type { ConsolePage } from './shell/Sidebar';

/** Every page, one a line. Those with a `menu` are in the sidebar, in this order. */
export const PAGES: ConsolePage[] = [
  { path: '/', Component: OverviewPage, menu: { label: 'Overview', icon: LayoutDashboard } },
];
