import { useSession } from '@/src/stores/session';

export const aUser = (changes = {}) => ({
  id: 'user-1',
  email: 'aspirant@example.com',
  displayName: 'Test Aspirant',
  role: 'aspirant',
  targetExams: ['CAT'],
  targetYear: 2027,
  publicProfile: true,
  notifications: { NEW_SET: true, EXAM_UPDATE: true, OFFER: true },
  premiumUntil: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});

export function signIn(user = aUser()) {
  useSession.setState({ session: { token: `token-${user.id}`, user }, expired: false });
  return user;
}
