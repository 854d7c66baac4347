jest.mock('expo-file-system', () => require('@/testing/fake-file-system'));
// The shared setup has already loaded the module, with Expo's own mock, which is never full.
jest.resetModules();
const { fakeFiles } = require('@/testing/fake-file-system');
const { files } = require('./files');

beforeEach(fakeFiles.reset);

test('a file reads back as last written, from a folder that the system does not purge', async () => {
  expect(await files.read('user/attempt/paper')).toBeNull();
  await files.write('user/attempt/paper', 'first');
  await files.write('user/attempt/paper', '₹1,20,000');
  expect(await files.read('user/attempt/paper')).toBe('₹1,20,000');
  expect([...fakeFiles.texts.keys()]).toEqual(['documents/files/user/attempt/paper']);
});

test('removing a folder spares its neighbours, and can be repeated', async () => {
  await files.write('user/a/paper', 'gone');
  await files.write('user/ab/paper', 'kept');
  await files.removeFolder('user/a');
  await files.removeFolder('user/a');
  expect(await files.read('user/a/paper')).toBeNull();
  expect(await files.read('user/ab/paper')).toBe('kept');
});

test('a write that fills the disk rejects, and leaves no half of an image to be shown', async () => {
  fakeFiles.limitTo(20);
  await expect(files.write('user/a/image', 'data:image/webp;base64,AAAA')).rejects.toThrow('No space');
  expect(await files.read('user/a/image')).toBeNull();
});
