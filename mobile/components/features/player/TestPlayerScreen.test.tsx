import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { currentRoute, fakeApi, fakeStorage, renderScreen } from '@/testing';
import { ATTEMPT_ID } from '@/testing/exams';
import { fakeHall } from '@/testing/fake-hall';
import { PlayerSync } from './PlayerSync';
import { TestPlayerScreen } from './TestPlayerScreen';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const sendFromPage = (event) =>
  fireEvent(screen.getByTestId('question-page'), 'message', {
    nativeEvent: { data: JSON.stringify(event) },
  });

async function open(fields) {
  const hall = fakeHall(fields);
  await renderScreen(
    <>
      <PlayerSync />
      <TestPlayerScreen attemptId={ATTEMPT_ID} />
    </>,
  );
  await pass(100);
  await sendFromPage({ type: 'ready' });
  return hall;
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('the timer’s tick renders only the timer', async () => {
  await open();
  await pass(1_000);
  // React gives an element a new props object whenever its parent renders.
  const allProps = () =>
    screen.root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
  const before = new Set(allProps());
  await pass(6_000);
  const rendered = allProps().filter((props) => !before.has(props));
  expect(rendered).toMatchObject([{ role: 'timer', children: '19:53' }]);
});

test('a choice on the page is saved, and Submit asks before it ends the test', async () => {
  const hall = await open();
  await sendFromPage({ type: 'choose', questionId: 'q1', index: 2 });
  await pass(4_000);
  expect(screen.getByText('1 answer saved')).toBeOnTheScreen();
  await press('Next');
  await press('Mark for review');
  await press('Submit');
  expect(screen.getByLabelText('Quant: 1 of 10 answered, 1 marked, 8 not visited')).toBeOnTheScreen();
  expect(hall.isSubmitted()).toBe(false);
  await press('Submit test');
  await pass(100);
  expect([hall.isSubmitted(), hall.choices()[0], currentRoute().name]).toEqual([true, 2, 'Result']);
});

test('a choice is felt', async () => {
  await open();
  impactAsync.mockClear();
  await sendFromPage({ type: 'choose', questionId: 'q1', index: 2 });
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('offline with storage full, the player says both', async () => {
  await open();
  fakeStorage.limitTo(0);
  await act(() => fakeApi.setOnline(false));
  await sendFromPage({ type: 'choose', questionId: 'q1', index: 0 });
  await pass(100);
  expect(screen.getByText(/Your storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 to send')).toBeOnTheScreen();
});

test('a warning comes at five minutes and at one, and the test submits itself at the end', async () => {
  const hall = await open({ durationMin: 6 });
  await pass(60_000);
  expect(screen.getByText('5 minutes left')).toBeOnTheScreen();
  await pass(240_000);
  expect(screen.getByText('1 minute left')).toBeOnTheScreen();
  await pass(59_000);
  expect(hall.isSubmitted()).toBe(false);
  await pass(1_000);
  expect([hall.isSubmitted(), currentRoute().name]).toEqual([true, 'Result']);
});
