import { uploadPostImage } from '@mba/domain/api/images';
import { createPost, createReply, deleteReply, getPost, listPosts } from '@mba/domain/api/wall';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { navigationRef } from '@/src/lib/navigation';
import { fakeApi, fakeSocket, refusal, renderScreen } from '@/testing';
import { ComposeScreen } from './ComposeScreen';
import { ReplyForm } from './ReplyForm';
import { WallScreen } from './WallScreen';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const SLOWLY = { timeout: 4000 };
const aPost = (id, text = `Text of ${id}`) => ({
  ...{ id, text, kind: 'USER', authorId: 'other', authorName: 'Other', authorRole: 'aspirant' },
  ...{ imageUrl: null, sectionTag: null, questionId: null, questionIds: null },
  ...{ upvotes: 0, upvoted: false, replyCount: 0, reported: 0, hidden: false, edited: false },
  createdAt: '2027-01-01T00:00:00.000Z',
});
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a refused draft survives leaving, and is sent again under the same id', async () => {
  fakeApi.on(createPost, refusal(429, 'You can make at most 10 posts an hour.'));
  const { unmount } = renderScreen(<ComposeScreen />);
  fireEvent.changeText(await screen.findByLabelText('Your post'), 'A doubt');
  await press('Post');
  await screen.findByText(/10 posts an hour/);
  await press('Post');
  await waitFor(() => expect(fakeApi.calls(createPost)).toHaveLength(2));
  unmount();

  fakeApi.on(createPost, aPost('new', 'A doubt'));
  renderScreen(<ComposeScreen />);
  await screen.findByDisplayValue('A doubt');
  await press('Post');
  await screen.findByText('Posted to the wall');
  const [first, ...retries] = fakeApi.calls(createPost).map(({ body }) => body);
  expect(retries).toEqual([first, first]);
});

test.each([
  ['Replace it', ['Ninety-one']],
  ['Keep both', ['Ninety', 'Ninety-one']],
])('a reply edited after its answer was lost asks, and "%s" leaves %j', async (choice, left) => {
  const stored = new Map();
  const store = ({ body: { id, text } }) => {
    if (!stored.has(id)) stored.set(id, { ...aPost(id, text), postId: 'post', accepted: false });
    return stored.get(id);
  };
  fakeApi.on(createReply, (request) => store(request) && refusal(504, 'No answer.'));
  fakeApi.on(deleteReply, ({ params }) => ({ ok: stored.delete(params.replyId) }));
  const onSent = jest.fn();
  renderScreen(<ReplyForm postId="post" onSent={onSent} />);
  fireEvent.changeText(await screen.findByLabelText('Your reply'), 'Ninety');
  await press('Send reply');
  await screen.findByText('No answer.', {}, SLOWLY);

  fakeApi.on(createReply, store);
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'Ninety-one');
  await press('Send reply');
  await press(choice);
  await waitFor(() => expect(onSent).toHaveBeenCalled());
  expect([...stored.values()].map(({ text }) => text)).toEqual(left);
});

test('denied photo access is explained, and an image over 5 MB is not uploaded', async () => {
  jest.mocked(picker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });
  renderScreen(<ComposeScreen />);
  await press('Attach an image');
  await screen.findByText(/Photo access is off/);

  jest.mocked(picker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  const assets = [{ uri: 'file:///photo.jpg', fileSize: 5 * 1024 * 1024 + 1 }];
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue({ assets });
  await press('Attach an image');
  await screen.findByText(/at most 5 MB/);
  expect(fakeApi.calls(uploadPostImage)).toEqual([]);
});

test('an event rereads no older page, and nothing while the wall is out of sight', async () => {
  fakeApi.on(listPosts, ({ query }) =>
    query.cursor ? { items: [aPost('old')] } : { items: [aPost('top')], next: '5' },
  );
  fakeApi.on(getPost, aPost('old', 'Edited'));
  renderScreen(<WallScreen />);
  fireEvent(await screen.findByText('Text of top'), 'endReached');
  await screen.findByText('Text of old');
  act(() => fakeSocket.emit({ type: 'post.updated', postId: 'old' }));
  await screen.findByText('Edited', {}, SLOWLY);
  expect(fakeApi.calls(listPosts).filter(({ query }) => query.cursor)).toHaveLength(1);

  act(() => navigationRef.navigate('Notebook'));
  const reads = fakeApi.calls(listPosts).length;
  act(() => fakeSocket.emit({ type: 'post.created', postId: 'new' }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 1500)));
  expect(fakeApi.calls(listPosts)).toHaveLength(reads);
  act(() => navigationRef.goBack());
  await waitFor(() => expect(fakeApi.calls(listPosts)).toHaveLength(reads + 1));
});
