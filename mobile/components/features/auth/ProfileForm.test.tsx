import { updateMe } from '@mba/domain/api/account';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/src/stores/session';
import { aUser, fakeApi, renderScreen } from '@/testing';
import { ProfileForm } from './ProfileForm';

const NEWCOMER = aUser({ displayName: null, targetExams: [], targetYear: null });
const onSaved = jest.fn();
const open = (user) => renderScreen(<ProfileForm submitLabel="Save" onSaved={onSaved} />, { user });
const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Display name'), name);
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => {
  onSaved.mockClear();
  fakeApi.on(updateMe, ({ body }) => aUser(body));
});

it('saves the name, exams and year into the session', async () => {
  const targetYear = new Date().getFullYear() + 1;
  open(NEWCOMER);
  typeName(' Abc ');
  for (const exam of ['CAT', 'SNAP', 'XAT', 'SNAP']) press('checkbox', exam);
  press('radio', String(targetYear));
  press('button', 'Save');
  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(useSession.getState().session.user).toMatchObject({
    displayName: 'Abc',
    targetExams: ['CAT', 'XAT'],
    targetYear,
  });
});

it('explains a two-character name and no exam, and sends nothing', async () => {
  open(NEWCOMER);
  typeName('Ab');
  press('button', 'Save');
  expect(await screen.findByText(/at least 3 characters/)).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one exam.')).toBeOnTheScreen();
  expect(fakeApi.calls(updateMe)).toEqual([]);
});

it('starts from the saved profile, even with a year now past', () => {
  open(aUser({ targetYear: 2021 }));
  expect(screen.getByRole('checkbox', { name: 'CAT' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '2021' })).toBeChecked();
});

it('shows a failed save and keeps what was typed', async () => {
  fakeApi.setOnline(false);
  open(aUser());
  typeName('Renamed');
  press('button', 'Save');
  expect(await screen.findByText(/could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Renamed');
  expect(onSaved).not.toHaveBeenCalled();
});
