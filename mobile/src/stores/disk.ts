import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseJson } from '@/src/lib/json';

/** Precious records exist nowhere else. Cache records can be fetched again, so they give way. */
export type StorageClass = 'precious' | 'cache';

/** Android gives AsyncStorage 6 MB in all and 2 MB an entry; browsers give about 5 MB. */
export const CACHE_BYTES = { total: 2_000_000, entry: 500_000 };

const CACHE_PREFIX = 'mba/cache/';
/** Each cache entry's key and size, oldest first. */
const LEDGER_KEY = `${CACHE_PREFIX}ledger`;
const ledgerSchema = z.array(z.tuple([z.string(), z.number()]));

let last: Promise<unknown> = Promise.resolve();

/** One operation at a time, so that a retried write can never land on top of a newer one. */
function inTurn<Result>(operation: () => Promise<Result>, onFailure: Result): Promise<Result> {
  const result = last.then(operation).catch(() => onFailure);
  last = result;
  return result;
}

const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function removeKeys(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

const readLedger = async () => parseJson(ledgerSchema, await AsyncStorage.getItem(LEDGER_KEY)) ?? [];

/** The ledger's lines go too, since a key names its user. */
async function removeFolder(prefix: string) {
  await removeKeys(await keysUnder(prefix));
  const ledger = await readLedger();
  const kept = ledger.filter(([key]) => !key.startsWith(prefix));
  if (kept.length < ledger.length) await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(kept));
}

async function writePrecious(key: string, text: string) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await removeKeys(await keysUnder(CACHE_PREFIX));
    await AsyncStorage.setItem(key, text);
  }
  return true;
}

async function writeCache(key: string, text: string) {
  const size = new TextEncoder().encode(key + text).length;
  if (size > CACHE_BYTES.entry) {
    await AsyncStorage.removeItem(key);
    return false;
  }
  const ledger = new Map(await readLedger());
  ledger.delete(key);
  ledger.set(key, size);
  let total = [...ledger.values()].reduce((sum, each) => sum + each, 0);
  const evicted: string[] = [];
  for (const [oldest, freed] of ledger) {
    if (total <= CACHE_BYTES.total) break;
    total -= freed;
    ledger.delete(oldest);
    evicted.push(oldest);
  }
  await removeKeys(evicted);
  // The ledger goes first, so that a kill in between leaves no entry uncounted.
  await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify([...ledger]));
  await AsyncStorage.setItem(key, text);
  return true;
}

/** AsyncStorage in order, within bounds and never rejecting. Features use it through `defineRecord`. */
export const disk = {
  read: (key: string) => inTurn(() => AsyncStorage.getItem(key), null),
  readUnder: (prefix: string) =>
    inTurn(async () => {
      const keys = await keysUnder(prefix);
      return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
    }, []),
  write: (key: string, text: string) =>
    inTurn(() => (key.startsWith(CACHE_PREFIX) ? writeCache : writePrecious)(key, text), false),
  remove: (key: string) => inTurn(() => AsyncStorage.removeItem(key), undefined),
  removeUnder: (prefix: string) => inTurn(() => removeFolder(prefix), undefined),
};

export const folderOf = (storage: StorageClass, userId: string) => `mba/${storage}/${userId}/`;
