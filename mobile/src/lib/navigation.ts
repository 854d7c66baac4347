import { SECTIONS } from '@mba/domain/exams';
import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { incomingLinks } from '@/src/platform/incoming-links';
import type { AppNavigation, HomeRoutes, Routes } from './routes';

export const LINK_PREFIX = 'mbaprep://';

const asSection = (text: string) => SECTIONS.find((section) => section === text);

const paths: NonNullable<LinkingOptions<Routes>['config']> = {
  // Home lies under every linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: {
          screens: {
            Practice: 'practice',
            Tests: 'tests',
            Wall: 'wall',
            Tracker: 'tracker',
            Ranking: 'ranking',
          },
        },
        Messages: 'messages',
        Store: 'store',
        Settings: 'settings',
      },
    },
    PracticeSection: `practice/:section(${SECTIONS.join('|')})`,
    PracticeTopic: 'topics/:topicId',
    Notebook: 'notebook',
    Bookmarks: 'bookmarks',
    DailyFour: 'daily-four',
    SharedQuestion: 'questions/:questionId',
    TestLobby: 'tests/:testId',
    TestPlayer: 'attempts/:attemptId',
    Result: 'attempts/:attemptId/result',
    Review: 'attempts/:attemptId/review',
    Thread: 'wall/:postId',
    Compose: { path: 'compose', parse: { sectionTag: asSection } },
    StudyPattern: 'ranking/:period(WEEK|ALL)/:userId',
    Unlock: 'unlock',
    EditProfile: 'settings/profile',
    BlockedAuthors: 'settings/blocked',
  },
};

export const linking: LinkingOptions<Routes> = {
  prefixes: [LINK_PREFIX],
  config: { ...paths, path: incomingLinks.root },
  getInitialURL: incomingLinks.takeHeld,
  subscribe: incomingLinks.subscribe,
};

/** For code outside any screen, such as a notification's handler. */
export const navigationRef = createNavigationContainerRef<Routes>();

export const useAppNavigation = () => useNavigation<AppNavigation>();

/** Closes every pushed screen and shows one of Home's tabs. */
export const goHome = (
  navigation: Pick<AppNavigation, 'navigate'>,
  screen: keyof HomeRoutes,
  params?: HomeRoutes['Tests'],
) =>
  navigation.navigate(
    'Tabs',
    { screen: 'Home', params: screen === 'Tests' && params ? { screen, params } : { screen } },
    { pop: true },
  );

/** Opens `tests/42` or `mbaprep://tests/42` over the present screen. False if the link names no screen. */
export function openLink(link: string): boolean {
  const state = getStateFromPath(link.replace(LINK_PREFIX, ''), paths);
  const action = state && getActionFromState(state, paths);
  if (!action || !navigationRef.isReady()) return false;
  navigationRef.dispatch(action);
  return true;
}
