export { fakeApi, refusal } from './fake-api';
export { fakeSocket } from './fake-socket';
export { fakeStorage } from './fake-storage';
export { currentRoute, renderScreen } from './render';
export { forgetMemory, storageSettled } from './restart';
export { aUser, signIn } from './users';
