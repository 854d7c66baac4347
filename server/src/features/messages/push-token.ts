import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { users } from '../../db/schema/account';

export async function storePushToken({ db }: Core, userId: string, pushToken: string): Promise<void> {
  await db.update(users).set({ pushToken }).where(eq(users.id, userId));
}
