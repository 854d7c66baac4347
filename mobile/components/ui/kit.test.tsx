import { act, fireEvent, screen } from '@testing-library/react-native';
import Trophy from 'lucide-react-native/icons/trophy';
import { Dimensions } from 'react-native';
import { Screen } from '@/components/layout';
import { renderScreen } from '@/testing';
import { BottomSheet, Button, confirm, IconDisc, Row, Segmented, Text, toast, Toggle } from '.';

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

it('lets content grow to 200%, and a footer only so far that it leaves room for it', () => {
  renderScreen(
    <Screen footer={<Button label="Next" />}>
      <Text>Content</Text>
    </Screen>,
  );
  const mostScaleOf = (text) => screen.getByText(text).props.maxFontSizeMultiplier;
  expect(['Content', 'Next'].map(mostScaleOf)).toEqual([2, 1.4]);
});

it.each([
  [360, 1.3, 1],
  [360, 2, 0],
  [820, 2, 1],
])('gives a row %d wide at text scale %d this many icons: %d', (width, fontScale, icons) => {
  const window = jest.spyOn(Dimensions, 'get').mockReturnValue({ width, fontScale, height: 640, scale: 2 });
  renderScreen(<Row icon={Trophy} title="Ranking" />);
  window.mockRestore();
  expect(screen.UNSAFE_queryAllByType(IconDisc)).toHaveLength(icons);
});
