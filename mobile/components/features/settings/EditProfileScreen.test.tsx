import { updateMe } from '@mba/domain/api/account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aUser, currentRoute, fakeApi, refusal, renderScreen } from '@/testing';
import { EditProfileScreen } from './EditProfileScreen';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const rename = () => act(async () => fireEvent.changeText(screen.getByLabelText('Display name'), 'Renamed'));
const expectClosed = () => waitFor(() => expect(currentRoute().name).toBe('Tabs'));

beforeEach(() => {
  renderScreen(<EditProfileScreen />);
});

test('Back asks nothing when nothing has changed', async () => {
  await press('Back');
  await expectClosed();
});

test('Back asks before it drops a change', async () => {
  await rename();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Renamed');
  await press('Back');
  await press('Discard');
  await expectClosed();
  expect(fakeApi.calls(updateMe)).toEqual([]);
});

test('a save that fails once is sent again, and closes the screen with no question', async () => {
  const replies = [refusal(503, 'The server is busy.'), aUser({ displayName: 'Renamed' })];
  fakeApi.on(updateMe, () => replies.shift());
  await rename();
  await press('Save');
  await expectClosed();
  expect(fakeApi.calls(updateMe).map(({ body }) => body.displayName)).toEqual(['Renamed', 'Renamed']);
});
