import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { create } from 'zustand';
import { startSession } from '@/src/stores/session';
import { aUser, currentRoute, fakeApi, forgetMemory } from '@/testing';
import { ATTEMPT_ID } from '@/testing/exams';
import { fakeHall } from '@/testing/fake-hall';
import { App } from './App';

const mockFault = create(() => ({ raised: false }));

// One part of the player fails to draw on demand.
jest.mock('@/components/features/player/SaveStatus', () => ({
  SaveStatus(props) {
    if (mockFault().raised) throw new Error('Broken screen');
    return jest.requireActual('@/components/features/player/SaveStatus').SaveStatus(props);
  },
}));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const sendFromPage = (event) =>
  fireEvent(screen.getByTestId('question-page'), 'message', { nativeEvent: { data: JSON.stringify(event) } });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(100);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a test resumes after the crash screen, with its clock, its place and an unsent answer', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await startSession({ token: 'kept', user: aUser() });
  await forgetMemory();
  jest.useFakeTimers();
  const hall = fakeHall({ durationMin: 20 });
  Linking.getInitialURL.mockResolvedValueOnce(`mbaprep://attempts/${ATTEMPT_ID}`);
  render(<App />);
  for (let turn = 0; turn < 4; turn++) await pass(50);
  sendFromPage({ type: 'ready' });
  act(() => fakeApi.setOnline(false));
  sendFromPage({ type: 'choose', questionId: 'q1', index: 2 });
  await press('Next');

  act(() => mockFault.setState({ raised: true }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  mockFault.setState({ raised: false });
  await pass(60_000);
  await press('Back to Home');
  expect(currentRoute().name).toBe('Practice');

  await press(/Resume/);
  expect(currentRoute()).toEqual({ name: 'TestPlayer', params: { attemptId: ATTEMPT_ID } });
  expect(screen.getByRole('timer')).toHaveTextContent('19:00');
  expect(screen.getByText('Offline · 1 to send')).toBeOnTheScreen();
  await press('Question palette');
  expect(screen.getByRole('button', { name: 'Question 2, not answered, on screen' })).toBeOnTheScreen();
  await press('Close');

  act(() => fakeApi.setOnline(true));
  await press('Submit');
  await press('Submit test');
  expect([hall.isSubmitted(), hall.choices()[0], currentRoute().name]).toEqual([true, 2, 'Result']);
});
