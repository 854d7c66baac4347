import { randomUUID } from 'node:crypto';
import type { Profile, Session, User } from '@mba/domain/api/account';
import { toIso } from '@mba/domain/india-time';
import { and, eq, isNull, not, or } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { openSession, refreshViewer } from '../../core/sessions';
import { isAnyOf } from '../../db/database';
import { users } from '../../db/schema/account';

export type UserRow = typeof users.$inferSelect;

export function userView(row: UserRow): User {
  const { id, email, displayName, role, targetExams, targetYear, publicProfile, notifications } = row;
  return {
    ...{ id, email, displayName, role, targetExams, targetYear, publicProfile, notifications },
    premiumUntil: row.premiumUntil === null ? null : toIso(row.premiumUntil),
    createdAt: toIso(row.createdAt),
  };
}

export async function readUser(core: Core, userId: string): Promise<User> {
  const [row] = await core.db.select().from(users).where(eq(users.id, userId));
  return userView(found(row, 'account'));
}

export async function saveProfile(core: Core, userId: string, profile: Profile): Promise<User> {
  const [row] = await core.db
    .update(users)
    .set({ ...profile, targetExams: [...new Set(profile.targetExams)] })
    .where(eq(users.id, userId))
    .returning();
  return userView(found(row, 'account'));
}

/** Signs in the owner of an address that has been proved, making their account if it is their first time. */
export async function signInAs(core: Core, email: string): Promise<Session> {
  const admin = core.settings.adminEmails.includes(email) ? { role: 'admin' as const } : {};
  const [row] = await core.db
    .insert(users)
    .values({ id: randomUUID(), email, createdAt: core.now(), ...admin })
    .onConflictDoUpdate({ target: users.email, set: { email, ...admin } })
    .returning();
  const user = userView(found(row, 'account'));
  return { token: await openSession(core, user.id), user };
}

/** ADMIN_EMAILS alone says who is an admin, so an address taken off it loses the role at the next start. */
export async function withdrawUnlistedAdmins(core: Core): Promise<void> {
  const unlisted = or(isNull(users.email), not(isAnyOf(users.email, core.settings.adminEmails)));
  const withdrawn = await core.db
    .update(users)
    .set({ role: 'aspirant' })
    .where(and(eq(users.role, 'admin'), unlisted))
    .returning({ id: users.id });
  for (const { id } of withdrawn) await refreshViewer(core, id);
}
