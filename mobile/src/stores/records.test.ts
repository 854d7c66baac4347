import { z } from 'zod';
import { fakeStorage } from '@/testing';
import { CACHE_BYTES } from './disk';
import { defineRecord, eraseRecords } from './records';

const define = (changes) =>
  defineRecord({ name: 'note', storage: 'precious', version: 1, schema: z.string(), ...changes });
const notes = define();
const pages = define({ name: 'page', storage: 'cache' });

it("keeps each user's records apart", async () => {
  await notes.write('u1', 'mine', 'a');
  await notes.write('u10', 'theirs', 'a');
  expect(await notes.list('u1')).toEqual(['mine']);
  await eraseRecords('u1', 'precious');
  expect([await notes.read('u1', 'a'), await notes.read('u10', 'a')]).toEqual([null, 'theirs']);
});

it('leaves no mention of a user whose caches are erased', async () => {
  await pages.write('leaver', 'text');
  await pages.write('stayer', 'text');
  await eraseRecords('leaver', 'cache');
  expect(JSON.stringify([...fakeStorage.items])).not.toContain('leaver');
  expect(fakeStorage.items.get('mba/cache/ledger')).toContain('stayer');
});

it.each(['{"version":1,"da', '{"version":1,"data":7}', '{"version":2,"data":"newer"}'])(
  'reads %s as missing, and leaves it there',
  async (text) => {
    fakeStorage.items.set('mba/precious/u1/note/', text);
    expect(await notes.read('u1')).toBeNull();
    expect(fakeStorage.items.size).toBe(1);
  },
);

it('upgrades an older version', async () => {
  await notes.write('u1', 'old');
  const lists = define({ version: 2, schema: z.array(z.string()), upgrade: (text) => [text] });
  expect(await lists.read('u1')).toEqual(['old']);
});

it('drops the caches to make room for a precious record', async () => {
  await pages.write('u2', 'x'.repeat(500));
  fakeStorage.limitTo(fakeStorage.used());
  expect(await notes.write('u1', 'answers')).toBe(true);
  expect([await notes.read('u1'), await pages.read('u2')]).toEqual(['answers', null]);
});

it('says so when there is still no room, and keeps the earlier value', async () => {
  await notes.write('u1', 'short');
  fakeStorage.limitTo(fakeStorage.used());
  expect(await notes.write('u1', 'much longer')).toBe(false);
  expect(await notes.read('u1')).toBe('short');
});

it('never lets a retried write land on a newer one', async () => {
  await pages.write('u1', 'x'.repeat(500));
  fakeStorage.limitTo(fakeStorage.used() + 50);
  await Promise.all([notes.write('u1', 'first'.repeat(20)), notes.write('u1', 'second')]);
  expect(await notes.read('u1')).toBe('second');
});

it('bounds the cache by dropping what was written longest ago', async () => {
  const large = 'x'.repeat(CACHE_BYTES.total * 0.22);
  for (const id of ['a', 'b', 'c', 'd', 'a', 'e']) await pages.write('u1', large, id);
  expect(await pages.read('u1', 'b')).toBeNull();
  expect(await pages.list('u1')).toHaveLength(4);
  expect(fakeStorage.used()).toBeLessThan(CACHE_BYTES.total);
});

it('measures a cache entry in bytes', async () => {
  expect(await pages.write('u1', '₹'.repeat(CACHE_BYTES.entry / 2))).toBe(false);
});
