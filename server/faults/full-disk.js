// Loaded ahead of the server: after SIGUSR2, writes to files fail as on a full disk, the first of them halfway.
import fs from 'node:fs';

const { writeSync } = fs;
process.once('SIGUSR2', () => {
  let full = false;
  fs.writeSync = (descriptor, bytes, offset, length, position) => {
    if (!fs.fstatSync(descriptor).isFile()) return writeSync(descriptor, bytes, offset, length, position);
    if (full) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    full = true;
    return writeSync(descriptor, bytes, offset, length >> 1, position);
  };
});
