import { randomBytes } from 'node:crypto';
import { IMAGE_LIMITS } from '@mba/domain/api/images';
import { HOUR } from '@mba/domain/india-time';
import { and, eq, isNotNull, lt, notExists, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { spend } from '../../core/rate-limit';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions, questionSets } from '../../db/schema/bank';
import { images } from '../../db/schema/images';

const FOLDER = '/images/';
export const imageUrlOf = (id: string): string => FOLDER + id;

export async function storeImage(core: Core, file: Buffer, ownerId: string | null) {
  // Loaded on first use, since its native library takes 20 MB.
  const { cleanImage } = await import('./cleaning');
  const content = await cleanImage(file);
  // Images are served without a session, so the id is the secret.
  const id = randomBytes(18).toString('base64url');
  const now = core.now();
  await core.db
    .insert(images)
    .values({ id, ownerId, contentType: 'image/webp', content, createdAt: now, unusedSince: now });
  return { imageUrl: imageUrlOf(id) };
}

export async function storePostImage(core: Core, file: Buffer, ownerId: string) {
  const most = IMAGE_LIMITS.uploadsPerHour;
  const refusal = `You can upload at most ${most} images an hour. Try again later.`;
  await spend(core.db, { key: `images:${ownerId}`, most, withinMs: HOUR, refusal }, core.now());
  return storeImage(core, file, ownerId);
}

export async function readImage(core: Core, id: string) {
  const [image] = await core.db.select().from(images).where(eq(images.id, id));
  return found(image, 'image');
}

/** Takes one of the author's own uploads for a post, and answers its id. An upload serves one post. */
export async function takeUpload(tx: Db, imageUrl: string, ownerId: string): Promise<string> {
  const id = imageUrl.slice(FOLDER.length);
  const taken = await tx
    .update(images)
    .set({ unusedSince: null })
    .where(and(eq(images.id, id), eq(images.ownerId, ownerId), isNotNull(images.unusedSince)))
    .returning({ id: images.id });
  if (taken.length === 0) throw new Refusal('invalid', 'That image is not available. Attach it again.');
  return id;
}

export async function discardImage(tx: Db, id: string | null): Promise<void> {
  if (id) await tx.delete(images).where(eq(images.id, id));
}

export async function forgetUnusedImages({ db, now }: Core): Promise<void> {
  const absentFrom = (table: typeof questions | typeof questionSets) =>
    notExists(
      db
        .select({ id: table.id })
        .from(table)
        .where(eq(table.imageUrl, sql`${FOLDER} || ${images.id}`)),
    );
  const isOld = lt(images.unusedSince, now() - IMAGE_LIMITS.unusedHours * HOUR);
  await db.delete(images).where(and(isOld, absentFrom(questions), absentFrom(questionSets)));
}
