const texts = new Map();
let room = Infinity;

/** Stands in for expo-file-system: `jest.mock('expo-file-system', () => require('@/testing/fake-file-system'))`. */
export const fakeFiles = {
  texts,
  /** A longer write stops here and fails, as on a full disk. */
  limitTo(characters) {
    room = characters;
  },
  reset() {
    texts.clear();
    room = Infinity;
  },
};

export const Paths = { document: 'documents' };

export class File {
  constructor(...parts) {
    this.path = parts.join('/');
  }
  get exists() {
    return texts.has(this.path);
  }
  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error('The file already exists.');
    texts.set(this.path, '');
  }
  write(text) {
    texts.set(this.path, text.slice(0, room));
    if (text.length > room) throw new Error('No space left on device.');
  }
  async text() {
    if (!this.exists) throw new Error('No such file.');
    return texts.get(this.path);
  }
  delete() {
    if (!texts.delete(this.path)) throw new Error('No such file.');
  }
}

export class Directory {
  constructor(...parts) {
    this.inside = [...texts.keys()].filter((path) => path.startsWith(`${parts.join('/')}/`));
    this.exists = this.inside.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('No such folder.');
    this.inside.forEach((path) => texts.delete(path));
  }
}
