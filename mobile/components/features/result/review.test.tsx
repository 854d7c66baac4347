import { getReview } from '@mba/domain/api/results';
import { fireEvent, screen } from '@testing-library/react-native';
import { QuestionView } from '@/components/features/question/QuestionView';
import { currentRoute, fakeApi, refusal, renderScreen } from '@/testing';
import { ATTEMPT_ID } from '@/testing/exams';
import { ReviewScreen } from './ReviewScreen';

const CHOICES = { correct: 0, wrong: 1, skipped: null };
const items = ['correct', 'wrong', 'skipped', 'wrong'].map((verdict, place) => ({
  ...{
    id: `q${place + 1}`,
    number: place + 1,
    section: 'DILR',
    topicId: 'tables',
    setId: 's1',
    imageUrl: null,
  },
  ...{
    stem: 'How many?',
    options: ['1', '2', '3', '4'],
    correctIndex: 0,
    explanation: 'Count them.',
    difficulty: 2,
  },
  ...{
    verdict,
    chosenIndex: CHOICES[verdict],
    marked: false,
    timeMs: 80_000,
    averageTimeMs: 55_000,
    chose: [5, 2, 1, 0],
  },
}));
const sets = [{ id: 's1', passage: 'A table.', imageUrl: null }];

async function open(props) {
  fakeApi.on(getReview, { items, sets, title: 'Tables', takers: 10 });
  renderScreen(<ReviewScreen attemptId={ATTEMPT_ID} {...props} />);
  await screen.findByText('Tables');
}
const shown = () => screen.UNSAFE_getByType(QuestionView).props;
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

it("gives a question its passage, the user's time against the average and the takers' split", async () => {
  await open({ filter: 'nonsense', questionId: 'gone' });
  expect(shown()).toMatchObject({
    question: { id: 'q1', set: { passage: 'A table.' } },
    reveal: {
      shares: [0.5, 0.2, 0.1, 0],
      facts: ['Your time 1m 20s · average 55s', '5 of 10 takers got it right, 2 skipped it'],
    },
  });
});

it('steps through a filter, and jumps out of it', async () => {
  await open({ filter: 'wrong' });
  expect(shown().question.id).toBe('q2');
  press('Next');
  expect(shown().heading).toBe('Question 4 of 4 · DI & LR');
  press('All questions');
  press(/Question 3, .*, Skipped/);
  expect(shown().question.id).toBe('q3');
  press(/Marked/, 'tab');
  expect(screen.getByText('You marked nothing for review')).toBeOnTheScreen();
});

it("asks on the wall without the question's text", async () => {
  await open({ questionId: 'q2' });
  press('Ask on wall');
  expect(currentRoute()).toEqual({ name: 'Compose', params: { questionId: 'q2', sectionTag: 'DILR' } });
});

it('says when withheld solutions will open', async () => {
  fakeApi.on(getReview, refusal(409, 'Solutions open when everybody has finished, by 21:35 IST.'));
  renderScreen(<ReviewScreen attemptId={ATTEMPT_ID} />);
  expect(await screen.findByText(/by 21:35 IST/)).toBeOnTheScreen();
});
