import { getSharedQuestion } from '@mba/domain/api/practice';
import { screen } from '@testing-library/react-native';
import { fakeApi, refusal, renderScreen } from '@/testing';
import { SharedQuestionScreen } from './SharedQuestionScreen';

it.each([
  [403, 'See passes'],
  [409, 'Go to tests'],
  [404, 'Practise a topic'],
])('answers a %d with "%s"', async (status, name) => {
  fakeApi.on(getSharedQuestion, refusal(status, 'Not now.'));
  renderScreen(<SharedQuestionScreen questionId="q1" />);
  expect(await screen.findByRole('button', { name })).toBeTruthy();
});
