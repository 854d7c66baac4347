import { delMany, get, keys, set } from 'idb-keyval';

export const files = {
  read: async (path: string) => (await get<string>(path)) ?? null,
  write: async (path: string, text: string) => set(path, text),
  removeFolder: async (path: string) =>
    delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`))),
};
