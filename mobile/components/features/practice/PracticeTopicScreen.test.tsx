import { answerPractice, listTopicQuestions, listTopics, setBookmark } from '@mba/domain/api/practice';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { haptics } from '@/src/platform/haptics';
import { QUESTIONS } from '@/src/services/practice';
import { answerJobs } from '@/src/services/practice-outbox';
import { queryClient } from '@/src/services/query-client';
import { currentRoute, fakeApi, forgetMemory, refusal, renderScreen } from '@/testing';
import { PracticeTopicScreen } from './PracticeTopicScreen';

jest.mock('@/components/features/question/QuestionView', () => ({
  QuestionView: (props) => require('react').createElement('QuestionView', { testID: 'view', ...props }),
}));

const question = (seq, rest = {}) => ({
  ...{ id: `q${seq}`, seq, section: 'QUANT', topicId: 'work', setId: null, difficulty: 2, premium: false },
  ...{ locked: false, fromTest: false, lastCorrect: null, bookmarked: false, imageUrl: null },
  ...{ stem: `**Stem** ${seq}`, options: ['1', '2', '3', '4'], correctIndex: 0, explanation: 'Because.' },
  ...rest,
});
const view = () => screen.getByTestId('view').props;
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function choose(index) {
  fireEvent(screen.getByTestId('view'), 'choose', { questionId: view().question.id, index });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function open(items) {
  fakeApi.on(listTopics, { items: [] });
  if (items) fakeApi.on(listTopicQuestions, { items, sets: [] });
  renderScreen(<PracticeTopicScreen topicId="work" />);
  await screen.findByTestId('view');
}

it('marks at once with a haptic, takes only the first choice, and sums up', async () => {
  const buzz = jest.spyOn(haptics, 'error');
  await open([question(1), question(2)]);
  fakeApi.setOnline(false);
  await choose(2);
  await choose(0);
  expect(view()).toMatchObject({ chosenIndex: 2, reveal: { correctIndex: 0, explanation: 'Because.' } });
  expect(buzz).toHaveBeenCalledTimes(1);
  await press('Next');
  await choose(0);
  await press('Finish');
  expect(screen.getByText('1 of 2 right')).toBeTruthy();
  expect(answerJobs.payloads().map(({ body }) => body.chosenIndex)).toEqual([2, 0]);
  await press('Question 1, wrong');
  expect(view().chosenIndex).toBe(2);
});

it('opens offline after a restart, where the user stopped', async () => {
  fakeApi.on(answerPractice, { correct: true });
  await open([question(1), question(2)]);
  await choose(0);
  await waitFor(() => expect(answerJobs.isPending()).toBe(false));
  screen.unmount();
  await forgetMemory();
  fakeApi.setOnline(false);
  await open(null);
  expect(view().question.id).toBe('q2');
});

describe.each([
  ['before', (reply, accept) => [reply, accept]],
  ['after', (reply, accept) => [accept, reply]],
])('a reading that missed a change, and ends %s the change is accepted', (_, inOrder) => {
  const held = (value) => {
    let release;
    const reply = new Promise((resolve) => (release = () => resolve(value)));
    return [() => reply, release];
  };

  it.each([
    ['an answer', answerPractice, () => choose(0), { lastCorrect: true }],
    ['a bookmark', setBookmark, () => press('Bookmark'), { bookmarked: true }],
  ])('does not undo %s', async (_, route, change, marks) => {
    const items = [question(1), question(2)];
    await open(items);
    const [[page, reply], [receipt, accept]] = [held({ items, sets: [] }), held({ correct: true, ok: true })];
    fakeApi.on(listTopicQuestions, page);
    fakeApi.on(route, receipt);
    await act(async () => void queryClient.refetchQueries({ queryKey: QUESTIONS }));
    await change();
    // The app may be closed after either step.
    for (const step of inOrder(reply, accept)) {
      step();
      await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
      const kept = queryClient.getQueryData([...QUESTIONS, 'topic', 'work', 'ahead']);
      expect(kept.pages[0].items[0]).toMatchObject(marks);
    }
  });
});

it('tells of a refused answer, and sends the one behind it', async () => {
  fakeApi.on(answerPractice, ({ body }) =>
    body.questionId === 'q1' ? refusal(403, 'Get a pass.') : { correct: true },
  );
  await open([question(1), question(2)]);
  fakeApi.setOnline(false);
  await choose(0);
  await press('Next');
  await choose(0);
  await act(async () => fakeApi.setOnline(true));
  await screen.findByText('An answer was not counted. Get a pass.');
  await waitFor(() => expect(answerJobs.isPending()).toBe(false));
  expect(fakeApi.calls(answerPractice).map(({ body }) => body.questionId)).toEqual(['q1', 'q2']);
});

it('filters offline, by a bookmark that has not been sent', async () => {
  await open([question(1), question(2)]);
  fakeApi.on(setBookmark, { ok: true });
  fakeApi.setOnline(false);
  await press('Next');
  await press('Bookmark');
  await press('Filters and text size');
  await userEvent.press(screen.getByRole('radio', { name: 'Bookmarked' }));
  await press('Show questions');
  expect(view().question.id).toBe('q2');
  await act(async () => fakeApi.setOnline(true));
  await waitFor(() => expect(fakeApi.calls(setBookmark)).toMatchObject([{ body: { bookmarked: true } }]));
});

it.each([
  [{}, { text: 'Stem 1\nA. 1\nB. 2\nC. 3\nD. 4\n\n' }],
  [{ premium: true }, {}],
  [{ fromTest: true }, {}],
])('asks on the wall about %o with %o', async (kind, text) => {
  await open([question(1, kind)]);
  await press('Ask on wall');
  expect(currentRoute()).toEqual({
    name: 'Compose',
    params: { questionId: 'q1', sectionTag: 'QUANT', ...text },
  });
});

it('ends with one locked question, which leads to the passes', async () => {
  await open([question(1, { locked: true }), question(2), question(3, { locked: true })]);
  expect(view().heading).toBe('Question 1 of 2 · Medium');
  await press('Next');
  await press('See passes');
  expect(currentRoute().name).toBe('Unlock');
});
