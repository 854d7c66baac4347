import { z } from 'zod';
import { parseJson } from '@/src/lib/json';
import { disk, folderOf, type StorageClass } from './disk';

interface RecordKind<Value> {
  name: string;
  storage: StorageClass;
  /** Raise it when the shape changes. */
  version: number;
  schema: z.ZodType<Value>;
  /** Brings data of an older version up to this one. Without it, such data reads as missing. */
  upgrade?: (data: unknown, version: number) => unknown;
}

/** A kind of value kept on the phone for one user. `id` tells apart several of a kind. Nothing here rejects. */
export function defineRecord<Value>({ name, storage, version, schema, upgrade }: RecordKind<Value>) {
  const keyOf = (userId: string, id: string) => `${folderOf(storage, userId)}${name}/${id}`;
  const stored = z
    .object({ version: z.int().max(version), data: z.unknown() })
    .transform((found) => (found.version === version ? found.data : upgrade?.(found.data, found.version)))
    .transform((data) => schema.parse(data));

  return {
    /** Null when it is missing or unreadable. */
    read: async (userId: string, id = '') => parseJson(stored, await disk.read(keyOf(userId, id))),
    /** Every readable record of this kind, in no order. */
    async list(userId: string): Promise<Value[]> {
      const entries = await disk.readUnder(keyOf(userId, ''));
      return entries.map(([, text]) => parseJson(stored, text)).filter((value) => value !== null);
    },
    /** False when the phone had no room, even after dropping its caches. */
    write: (userId: string, data: Value, id = '') =>
      disk.write(keyOf(userId, id), JSON.stringify({ version, data })),
    remove: (userId: string, id = '') => disk.remove(keyOf(userId, id)),
  };
}

export const eraseRecords = (userId: string, storage: StorageClass) =>
  disk.removeUnder(folderOf(storage, userId));
