import { startAttempt } from '@mba/domain/api/attempts';
import { getLiveToday, getTest, listTests } from '@mba/domain/api/tests';
import { parseIndianTime } from '@mba/domain/india-time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { noteServerTime } from '@/src/services/server-clock';
import { POLL_MS } from '@/src/services/socket';
import { setUser } from '@/src/stores/session';
import { aUser, currentRoute, fakeApi, forgetMemory, refusal, renderScreen, storageSettled } from '@/testing';
import { aLiveTest, aSummary, aTest, ATTEMPT_ID, setServerTime } from '@/testing/exams';
import { LiveStatus } from './LiveStatus';
import { TestLobbyScreen } from './TestLobbyScreen';
import { TestsScreen } from './TestsScreen';
import { spanText } from './wording';

const button = (name) => screen.findByRole('button', { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const aMock = (exam, fields) => aTest({ id: exam, title: `${exam} mock`, kind: 'GRAND', exam, ...fields });

// The fake server's clock moves too, or a reply that comes late would set the app's back.
function moveClockTo(time) {
  setServerTime(time);
  act(() => noteServerTime(parseIndianTime(time)));
}

function openLobby(test) {
  fakeApi.on(getTest, test);
  return renderScreen(<TestLobbyScreen testId={test.id} />);
}

beforeEach(() => setServerTime('2027-03-01T19:00'));
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('groups every page of topic tests by section, and shows no window for one that stays open', async () => {
    const verbal = aTest({ id: 'grammar', title: 'Grammar', sections: [{ section: 'VERBAL', count: 10 }] });
    fakeApi.on(listTests, ({ query }) => {
      if (query.kind === 'LIVE') return { items: [] };
      return query.cursor ? { items: [aTest()] } : { items: [verbal], next: '1_1' };
    });
    renderScreen(<TestsScreen />);
    await screen.findByText('No live test yet');
    fireEvent.press(screen.getByRole('tab', { name: 'Topic-wise' }));
    await button('Ratios, Open, 10 questions · 20 min');
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Quant', 'Verbal']);
  });

  it('filters grand tests by exam, and sends a locked one to the Store', async () => {
    const items = [aMock('CAT'), aMock('XAT', { premium: true, locked: true })];
    fakeApi.on(listTests, ({ query }) => ({ items: query.kind === 'GRAND' ? items : [] }));
    renderScreen(<TestsScreen />);
    fireEvent.press(screen.getByRole('tab', { name: 'Grand' }));
    await screen.findByText('CAT mock');
    fireEvent.press(screen.getByRole('radio', { name: 'XAT' }));
    expect(screen.queryByText('CAT mock')).toBeNull();
    fireEvent.press(await button(/XAT mock, Open, Premium, .*Locked/));
    expect(currentRoute()).toEqual({ name: 'Unlock', params: { testId: 'XAT' } });
  });

  it('opens offline after a restart, with past figures', async () => {
    fakeApi.on(listTests, { items: [aLiveTest({ attempts: [aSummary({ percentile: 0, rank: 1204 })] })] });
    const { unmount } = renderScreen(<TestsScreen />);
    await screen.findByText('Score 16');
    await storageSettled();
    unmount();
    await forgetMemory();
    fakeApi.setOnline(false);
    renderScreen(<TestsScreen />);
    expect(await screen.findByText('0.00 percentile · Rank 1,204 of 1,204')).toBeOnTheScreen();
  });
});

describe('the lobby', () => {
  it('turns Start on at 20:00 and off at 21:00 without asking the server', async () => {
    jest.useFakeTimers();
    openLobby(aLiveTest({ repeated: true }));
    await pass(100);
    expect(fakeApi.calls(getTest)).toHaveLength(1);
    // The socket has just connected, and the app asks once more for whatever it missed before that.
    await pass(POLL_MS);
    expect(fakeApi.calls(getTest)).toHaveLength(2);

    expect(await button('Start')).toBeDisabled();
    expect(screen.getByText(/Opens today at 20:00 IST/)).toBeOnTheScreen();
    expect(screen.getByText(/no ranking points/)).toBeOnTheScreen();
    moveClockTo('2027-03-01T20:00');
    expect(await button('Start')).toBeEnabled();
    moveClockTo('2027-03-01T21:00');
    expect(await button('Start')).toBeDisabled();
    expect(screen.getByText(/The next live test opens tomorrow at 20:00 IST/)).toBeOnTheScreen();
    await pass(POLL_MS);
    expect(fakeApi.calls(getTest)).toHaveLength(2);
  });

  it('says how an XAT mock is marked, and unlocks when the pass arrives', async () => {
    openLobby(aMock('XAT', { premium: true, locked: true }));
    await button('Unlock');
    expect(screen.getByText(/This mock uses \+3 and −1, with four options/)).toBeOnTheScreen();
    fakeApi.on(getTest, aMock('XAT', { premium: true }));
    act(() => setUser(aUser({ premiumUntil: '2027-06-01T00:00:00.000Z' })));
    expect(await button('Start')).toBeEnabled();
  });

  it('resumes a running attempt even after the pass has run out', async () => {
    openLobby(aMock('CAT', { locked: true, running: { id: ATTEMPT_ID, deadline: aTest().closesAt } }));
    fireEvent.press(await button('Resume'));
    expect(currentRoute()).toEqual({ name: 'TestPlayer', params: { attemptId: ATTEMPT_ID } });
  });

  it('shows why a retake was refused', async () => {
    fakeApi.on(startAttempt, refusal(409, 'A test can be taken at most 100 times.'));
    openLobby(aTest({ attempts: [aSummary()] }));
    fireEvent.press(await button('Retake'));
    expect(await screen.findByText('A test can be taken at most 100 times.')).toBeOnTheScreen();
    expect(fakeApi.calls(startAttempt)).toHaveLength(1);
  });

  it('asks a busy server once more before it says that the start failed', async () => {
    fakeApi.on(startAttempt, refusal(503, 'The server is busy.'));
    openLobby(aTest());
    fireEvent.press(await button('Start'));
    await screen.findByText('The server is busy.');
    expect(fakeApi.calls(startAttempt)).toHaveLength(2);
  });

  it('offers no Retry for a test that does not exist', async () => {
    fakeApi.on(getTest, refusal(404, 'There is no such test.'));
    renderScreen(<TestLobbyScreen testId="gone" />);
    await screen.findByText('This is not here');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe("Home's header", () => {
  it('moves from the countdown to live and on to tomorrow by the clock', async () => {
    fakeApi.on(getLiveToday, { items: [aLiveTest()] });
    renderScreen(<LiveStatus />);
    await screen.findByText('Opens today at 20:00 IST');
    moveClockTo('2027-03-01T20:00');
    expect(screen.getByText('Live test is on now')).toBeOnTheScreen();
    moveClockTo('2027-03-01T21:00');
    expect(screen.getByText('Live test in 23h 00m')).toBeOnTheScreen();
  });

  it('opens a result of 0.00 as ready', async () => {
    setServerTime('2027-03-01T22:00');
    fakeApi.on(getLiveToday, { items: [aLiveTest({ attempts: [aSummary({ percentile: 0 })] })] });
    renderScreen(<LiveStatus />);
    fireEvent.press(await button('Your live result is ready. Score 16 · 0.00 percentile'));
    expect(currentRoute()).toEqual({ name: 'Result', params: { attemptId: ATTEMPT_ID } });
  });
});

it('writes a span in its two largest units', () => {
  const spans = [0, 59_400, 59_600, 3_599_000, 3_600_000, 90_000_000];
  expect(spans.map(spanText)).toEqual(['0s', '59s', '1m 00s', '59m 59s', '1h 00m', '1d 1h']);
});
