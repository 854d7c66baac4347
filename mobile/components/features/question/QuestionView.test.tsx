import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Dimensions, View } from 'react-native';
import { SERVER_URL } from '@/src/platform/server-url';
import { QuestionView } from './QuestionView';
import { restoreTextSize, useTextSize } from './text-size';
import { TextSizeControl } from './TextSizeControl';

const mockPostMessage = jest.fn();

function MockWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
  return <View {...props} />;
}

jest.mock('react-native-webview', () => ({ WebView: MockWebView }));

const question = (id, rest = {}) => ({ id, stem: `Stem ${id}`, options: ['1', '2', '3', '4'], ...rest });
const page = () => screen.getByTestId('question-page');
const hear = (event) => fireEvent(page(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
const lastView = () => JSON.parse(mockPostMessage.mock.lastCall[0]);

function open(props = {}) {
  const view = (more) => <QuestionView question={question('a')} chosenIndex={null} {...props} {...more} />;
  render(view({}));
  hear({ type: 'ready' });
  return (more) => screen.rerender(view(more));
}

beforeEach(() => {
  mockPostMessage.mockClear();
  useTextSize.setState({ size: 1 });
});

it('sends nothing until the page is ready', () => {
  render(<QuestionView question={question('a')} chosenIndex={2} />);
  expect(screen.getByLabelText('Loading the question')).toBeTruthy();
  expect(mockPostMessage).not.toHaveBeenCalled();
  hear({ type: 'ready' });
  expect(lastView()).toMatchObject({ question: { id: 'a' }, chosenIndex: 2, theme: 'light', disabled: true });
  expect(screen.queryByLabelText('Loading the question')).toBeNull();
});

it('swaps questions in one WebView, and sends only what is new', () => {
  const update = open();
  const first = page();
  update({});
  expect(mockPostMessage).toHaveBeenCalledTimes(1);
  update({ question: question('b') });
  expect(lastView().question.id).toBe('b');
  expect(page() === first).toBe(true);
});

it('reports a choice, and takes it back if the screen does not keep it', () => {
  const onChoose = jest.fn();
  open({ onChoose });
  hear({ type: 'choose', questionId: 'a', index: 3 });
  expect(onChoose).toHaveBeenCalledWith({ questionId: 'a', index: 3 });
  expect(mockPostMessage).toHaveBeenCalledTimes(2);
  expect(lastView().chosenIndex).toBeNull();
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('recovers from %s', (death) => {
  open({ chosenIndex: 1 });
  const dead = page();
  mockPostMessage.mockClear();
  fireEvent(dead, death);
  expect(page() === dead).toBe(false);
  hear({ type: 'ready' });
  expect(lastView()).toMatchObject({ question: { id: 'a' }, chosenIndex: 1 });
});

it('stays on its own document, with no access to files', () => {
  open();
  const { onShouldStartLoadWithRequest: allows, ...props } = page().props;
  expect(['about:blank', 'https://example.com', 'file:///a'].map((url) => allows({ url }))).toEqual([
    true,
    false,
    false,
  ]);
  expect(props).toMatchObject({
    originWhitelist: ['*'],
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    mixedContentMode: 'never',
  });
});

it("gives the server's images their full address, and leaves stored ones alone", () => {
  const set = { id: 's', passage: 'Passage', imageUrl: 'data:image/png;base64,AAAA' };
  open({ question: question('a', { imageUrl: '/images/one', set }) });
  expect(lastView().question).toMatchObject({ imageUrl: `${SERVER_URL}/images/one`, set });
});

it("multiplies the system's font scale by the reader's size", () => {
  open();
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.2 } }));
  act(() => useTextSize.setState({ size: 1.5 }));
  expect(lastView().textScale).toBeCloseTo(1.8);
});

it('remembers the text size, which stops at its smallest', async () => {
  render(<TextSizeControl />);
  await userEvent.press(screen.getByLabelText('Smaller text'));
  expect(screen.getByLabelText('Smaller text')).toBeDisabled();
  act(() => useTextSize.setState({ size: 1 }));
  await act(restoreTextSize);
  expect(screen.getByText('90%')).toBeTruthy();
});
