import { getMe, signInByEmail, signOut, updateMe } from '@mba/domain/api/account';
import { HOUR } from '@mba/domain/india-time';
import { doneAfter, type Feature, route } from '../../core/feature';
import { closeSession } from '../../core/sessions';
import { forgetExpiredCodes, sendSignInCode, signInWithCode } from './email-codes';
import { readUser, saveProfile, withdrawUnlistedAdmins } from './users';

export const account: Feature = {
  routes: [
    route(signInByEmail, (core, { body: { email, code } }) =>
      code ? signInWithCode(core, email, code) : doneAfter(sendSignInCode(core, email)),
    ),
    route(signOut, (core, { viewer }) => doneAfter(closeSession(core, viewer))),
    route(getMe, (core, { viewer }) => readUser(core, viewer.id)),
    route(updateMe, (core, { viewer, body }) => saveProfile(core, viewer.id, body)),
  ],
  jobs: [{ name: 'forget expired codes', everyMs: HOUR, run: forgetExpiredCodes }],
  prepare: withdrawUnlistedAdmins,
};
