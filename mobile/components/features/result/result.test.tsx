import { getResult } from '@mba/domain/api/results';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { useReducedMotion } from '@/src/platform/reduced-motion';
import { REFRESH_SPREAD_MS } from '@/src/services/tests';
import { currentRoute, fakeApi, fakeSocket, renderScreen, storageSettled } from '@/testing';
import { aLiveTest, aSummary, aTest, ATTEMPT_ID, indianIso } from '@/testing/exams';
import { ResultScreen } from './ResultScreen';

const mockFiles = {};
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => undefined, write: (text) => (mockFiles[uri] = text) };
  },
}));
jest.mock('react-native-confetti-cannon', () => () => null);
jest.mock('@/src/platform/reduced-motion', () => ({ useReducedMotion: jest.fn() }));

const STANDING = { percentile: 34.95, rank: 775, below: 412, tied: 17, takers: 1204 };
const SUMMARY =
  'I scored 16 out of 30 in “Ratios”.\n6 correct, 2 wrong, 2 skipped. Accuracy 75%.\n34.95 percentile, rank 775 of 1,204.';

function aResult({ attempt = {}, test = aTest(), analysis = {} } = {}) {
  const { startedAt } = aSummary();
  const times = { deadline: startedAt, submittedAt: startedAt, serverTime: startedAt };
  const sheet = { answers: {}, marked: [], timeSpentSec: { QUANT: 605 } };
  return {
    test,
    attempt: {
      ...aSummary(),
      ...times,
      ...sheet,
      testId: test.id,
      state: 'SCORED',
      retake: false,
      ...attempt,
    },
    analysis: analysis && {
      standing: STANDING,
      maxScore: 30,
      sections: [{ ...aSummary(), section: 'QUANT', maxScore: 30, timeSpentSec: 605, standing: STANDING }],
      distribution: [
        { score: -2, takers: 412 },
        { score: 16, takers: 18 },
        { score: 30, takers: 774 },
      ],
      cutOffs: [
        { percentile: 50, score: 30 },
        { percentile: 99, score: null },
      ],
      losses: {
        wrong: { questions: [7, 8], marks: 2, percentileCost: 0.71 },
        easySkips: { questions: [9], marks: 3, percentileCost: 0.71 },
        sunkTime: { questions: [], marks: 0, percentileCost: 0, timeMs: 0 },
      },
      corrections: [],
      ...analysis,
    },
  };
}

async function open(result) {
  fakeApi.on(getResult, result);
  const view = renderScreen(<ResultScreen attemptId={ATTEMPT_ID} />);
  await screen.findByLabelText(/^Score:/);
  await act(storageSettled);
  return view;
}
const button = (name) => screen.getByRole('button', { name });
const confetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });

beforeEach(() => useReducedMotion.mockReturnValue(false));

it('shows the working, gives the chart in words, and opens the questions behind a loss', async () => {
  await open(aResult());
  expect(screen.getByText('412 below you, 17 tied, 1,204 takers')).toBeOnTheScreen();
  expect(screen.getByText('100 × (412 + 0.5 × 17) ÷ 1,203 = 34.95')).toBeOnTheScreen();
  expect(screen.getByLabelText(/You scored 16\. −2 to 0: 412 takers; 16 to 18: 18 takers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('99th: —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time in Quant: 10m 05s')).toBeOnTheScreen();
  expect(confetti()).toBeNull();
  fireEvent.press(button(/1 easy question skipped/));
  expect(currentRoute().params).toEqual({ attemptId: ATTEMPT_ID, filter: 'skipped', questionId: 'q9' });
});

it.each([
  [29, 1],
  [30, 0],
])('with %i takers, calls the group small %i times', async (takers, times) => {
  await open(aResult({ analysis: { distribution: [{ score: 16, takers }] } }));
  expect(screen.queryAllByText(/small group/)).toHaveLength(times);
});

it('turns a pending result into a percentile of 0.00 when the test is published', async () => {
  await open(aResult({ test: aLiveTest(), attempt: { pending: true }, analysis: null }));
  expect(screen.getByLabelText('Percentile: Pending. Ready by 21:35 IST')).toBeOnTheScreen();
  expect(button('Review solutions')).toBeDisabled();
  const standing = { percentile: 0, rank: 2, below: 0, tied: 0, takers: 2 };
  fakeApi.on(getResult, aResult({ test: aLiveTest(), analysis: { standing } }));
  act(() => fakeSocket.emit({ type: 'test.updated', testId: 'live' }));
  await screen.findByLabelText('Percentile: 0.00. Rank 2 of 2', {}, { timeout: 2 * REFRESH_SPREAD_MS });
  expect(button('Review solutions')).toBeEnabled();
});

it('says why a score was corrected', async () => {
  const at = indianIso('2027-03-02T00:10');
  const corrections = [
    { questionNumber: 4, oldIndex: 1, newIndex: 2, oldScore: 11, newScore: 15, at },
    { questionNumber: 7, oldIndex: 0, newIndex: null, oldScore: 15, newScore: 16, at },
  ];
  await open(aResult({ analysis: { corrections } }));
  expect(
    screen.getByText(/from 11 to 15 on 2 Mar: the answer to question 4 was corrected from B to C/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/from 15 to 16 on 2 Mar: question 7 was voided/)).toBeOnTheScreen();
});

it('labels a retake and sets it beside the first attempt', async () => {
  const attempts = [
    aSummary({ id: 'first', score: 9 }),
    aSummary({ number: 2, percentile: null, rank: null }),
  ];
  await open(aResult({ test: aTest({ attempts }), attempt: { retake: true }, analysis: { standing: null } }));
  expect(screen.getByLabelText('Not ranked: Retake. Your first attempt counts')).toBeOnTheScreen();
  expect(screen.getByText('+7 on the first attempt')).toBeOnTheScreen();
  expect(button(/First attempt, score 9, 34.95 percentile/)).toBeOnTheScreen();
});

it('celebrates a good result once', async () => {
  const { unmount } = await open(aResult({ attempt: { score: 24 } }));
  await waitFor(() => expect(confetti()).not.toBeNull());
  unmount();
  await open(aResult({ attempt: { score: 24 } }));
  expect(confetti()).toBeNull();
});

it('throws no confetti for somebody who asked for less motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await open(aResult({ attempt: { score: 24 } }));
  expect(confetti()).toBeNull();
});

it('shares totals only, as a file and to the wall', async () => {
  await open(aResult());
  fireEvent.press(button('Share summary'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(mockFiles[shareAsync.mock.calls[0][0]]).toBe(SUMMARY);
  fireEvent.press(button(/Share to the wall/));
  expect(currentRoute()).toEqual({ name: 'Compose', params: { text: SUMMARY } });
});
