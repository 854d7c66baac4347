const items = new Map();
const secrets = new Map();
let capacity = Infinity;

const used = () => [...items.values()].reduce((sum, text) => sum + text.length, 0);

export const fakeStorage = {
  items,
  secrets,
  used,
  /** Makes writes fail once the stored values would pass this many characters. */
  limitTo(characters) {
    capacity = characters;
  },
  reset() {
    items.clear();
    secrets.clear();
    capacity = Infinity;
  },
};

export const asyncStorage = {
  getItem: async (key) => items.get(key) ?? null,
  async setItem(key, text) {
    if (used() - (items.get(key)?.length ?? 0) + text.length > capacity)
      throw new Error('database or disk is full');
    items.set(key, text);
  },
  removeItem: async (key) => void items.delete(key),
  getAllKeys: async () => [...items.keys()],
  multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
};

export const secureStore = {
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, text) => void secrets.set(key, text),
  deleteItemAsync: async (key) => void secrets.delete(key),
};
