import type { Section, TestKind } from '@mba/domain/exams';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeRoutes = {
  Practice: undefined;
  Tests: { kind: TestKind } | undefined;
  Wall: undefined;
  Tracker: undefined;
  Ranking: undefined;
};

export type TabRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Messages: undefined;
  Store: undefined;
  Settings: undefined;
};

/** Params can come from a link, so a screen must survive an id that names nothing. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PracticeSection: { section: Section };
  PracticeTopic: { topicId: string };
  Notebook: undefined;
  Bookmarks: undefined;
  DailyFour: undefined;
  SharedQuestion: { questionId: string };
  TestLobby: { testId: string };
  TestPlayer: { attemptId: string };
  Result: { attemptId: string };
  Review: { attemptId: string; questionId?: string; filter?: string };
  Thread: { postId: string };
  Compose: { postId?: string; text?: string; sectionTag?: Section; questionId?: string } | undefined;
  StudyPattern: { userId: string; period: 'WEEK' | 'ALL' };
  /** The Store, pushed over something locked. */
  Unlock: { testId?: string } | undefined;
  EditProfile: undefined;
  BlockedAuthors: undefined;
};

export type AuthRoutes = { Welcome: undefined; ProfileSetup: undefined };

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type AppNavigation = NativeStackNavigationProp<Routes>;
