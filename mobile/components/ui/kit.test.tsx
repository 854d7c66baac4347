import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import { BottomSheet, Button, confirm, Segmented, Text, toast, Toggle } from '.';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

it.each([{ loading: true }, { disabled: true }])('ignores presses on a button with %o', (props) => {
  const onPress = jest.fn();
  renderScreen(<Button label="Start" onPress={onPress} {...props} />);
  press('button', 'Start');
  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('answers a confirmation with %s, and closes it', async (button, agreed) => {
  renderScreen(null);
  let answer;
  act(() => void (answer = confirm({ title: 'Delete this post?', confirmLabel: 'Delete' })));
  press('button', button);
  expect(await answer).toBe(agreed);
  expect(screen.queryByText('Delete this post?')).toBeNull();
});

it('reports the state and the changes of a switch and of segments', () => {
  const onChange = jest.fn();
  const options = ['Live', 'Grand'].map((label) => ({ label, value: label }));
  renderScreen(
    <>
      <Toggle label="Offers" value onChange={onChange} />
      <Segmented label="Kind" options={options} value="Live" onChange={onChange} />
    </>,
  );
  expect(screen.getByRole('switch', { name: 'Offers' })).toBeChecked();
  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  press('switch', 'Offers');
  press('tab', 'Grand');
  expect(onChange.mock.calls).toEqual([[false], ['Grand']]);
});

it('closes a sheet by its button', () => {
  const onClose = jest.fn();
  renderScreen(
    <BottomSheet visible title="Questions" onClose={onClose}>
      <Text>Inside</Text>
    </BottomSheet>,
  );
  press('button', 'Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('takes a toast away by itself', () => {
  jest.useFakeTimers();
  renderScreen(null);
  act(() => toast.success('Saved.'));
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved.')).toBeNull();
  jest.useRealTimers();
});
