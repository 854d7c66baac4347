import { listTopics } from '@mba/domain/api/practice';
import { getLiveToday, listTests } from '@mba/domain/api/tests';
import { DAY, formatIndianDay, HOUR, MINUTE, startOfIndianDay, toIso } from '@mba/domain/india-time';
import { LIVE_PAPER } from '@mba/domain/live-paper';
import { liveWindowOn } from '@mba/domain/schedule';
import { createApp, type Folders } from '../../server/src/app';
import { type Environment, readSettings } from '../../server/src/core/settings';
import { planLiveTests } from '../../server/src/features/live/automatic';
import { drawFreshPaper } from '../../server/src/features/live/reserve';
import { createDraft, schedule } from '../../server/src/features/tests/drafts';
import { sweep } from '../../server/src/features/tests/publishing';
import { practise, sitTest, type World } from './activities';
import { type Aspirant, between, enrolCohort, happens } from './cohort';

const DAYS = 14;
const PRACTISERS_A_DAY = 6;

interface Day {
  start: number;
  /** The topic or grand test that people take that day. */
  testId: string | undefined;
  topicIds: string[];
}

const everyThird = <Item>(items: Item[]) => items.filter((_, place) => place % 3 === 0);
const mostOf = (aspirants: Aspirant[]) => aspirants.filter(() => happens(0.9));

async function scheduleLiveTest({ core }: World, opensAt: number, closesAt: number): Promise<string> {
  const questionIds = await drawFreshPaper(core.db);
  if (!questionIds) throw new Error('The question bank has too few live questions for the demo.');
  const testId = await createDraft(core, {
    title: `Demo live test, ${formatIndianDay(opensAt, 'd MMM')}`,
    kind: 'LIVE',
    questionIds,
    durationMin: LIVE_PAPER.durationMin,
    premium: false,
    opensAt: toIso(opensAt),
    closesAt: toIso(closesAt),
  });
  await schedule(core, testId);
  return testId;
}

/** Some tests are left untaken, for the visitor to try. */
async function planDays(demo: Aspirant, firstDay: number): Promise<Day[]> {
  const freeTests = async (kind: 'TOPIC' | 'GRAND') =>
    (await demo.call(listTests, { query: { kind } })).items
      .filter(({ locked }) => !locked)
      .map(({ id }) => id);
  const topicTests = everyThird(await freeTests('TOPIC'));
  const grandTests = (await freeTests('GRAND')).slice(0, 2);
  // The first topic test comes round again, as a retake.
  const testIds = [...topicTests, ...grandTests, ...topicTests.slice(0, 1)];
  const topicIds = (await demo.call(listTopics)).items.map(({ id }) => id);
  return Array.from({ length: DAYS }, (_, day) => ({
    start: firstDay + day * DAY,
    testId: testIds[day],
    topicIds,
  }));
}

async function liveThrough(
  world: World,
  demo: Aspirant,
  others: Aspirant[],
  { start, testId, topicIds }: Day,
) {
  world.setTime(start + 9 * HOUR);
  await planLiveTests(world.core);
  const practisers = [demo, ...others.filter(() => happens(PRACTISERS_A_DAY / others.length))];
  const anyTopic = () => topicIds[Math.floor(between(0, topicIds.length))] ?? '';
  await Promise.all(practisers.map((aspirant) => practise(aspirant, anyTopic(), Math.round(between(3, 7)))));

  world.setTime(start + 14 * HOUR);
  if (testId) await sitTest(world, [demo, ...mostOf(others)], testId);

  const { opensAt, closesAt } = liveWindowOn(start);
  world.setTime(opensAt + MINUTE);
  const live = (await demo.call(getLiveToday)).items.find(({ status }) => status === 'OPEN');
  if (live) await sitTest(world, [demo, ...mostOf(others)], live.id);
  world.setTime(closesAt);
  await sweep(world.core);
}

/** Fills an empty database through the real routes, on a clock that starts two weeks back. */
export async function simulateHistory(
  environment: Environment,
  folders: Folders,
  now = Date.now(),
): Promise<void> {
  // It opened a paper's length ago, so that the cohort has already finished it.
  const opensAt = Math.floor(now / MINUTE - LIVE_PAPER.durationMin) * MINUTE;
  const firstDay = startOfIndianDay(opensAt) - DAYS * DAY;
  let time = firstDay;
  const app = await createApp(readSettings(environment, true), folders, { now: () => time });
  const world: World = { core: app.core, setTime: (to) => void (time = to) };
  try {
    // Scheduled first, so that the history cannot use up its questions.
    const openNow = await scheduleLiveTest(world, opensAt, opensAt + LIVE_PAPER.durationMin * MINUTE + HOUR);
    const { demo, others } = await enrolCohort(app);
    for (const day of await planDays(demo, firstDay)) await liveThrough(world, demo, others, day);
    world.setTime(opensAt);
    await sitTest(world, mostOf(others), openNow);
  } finally {
    await app.close();
  }
}
