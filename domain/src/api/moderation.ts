import { z } from 'zod';
import { emailAddress } from './account';
import { byId, byUuid, done, listOf, paged } from './common';
import { endpoint } from './endpoint';
import { post } from './wall';

export const MODERATION_LIMITS = { experts: 1000 } as const;

export const listReportedPosts = endpoint({
  method: 'GET',
  path: '/admin/api/reported-posts',
  summary: 'Posts that await review: the hidden ones, then the rest, each oldest first',
  query: paged,
  reply: listOf(post),
});

export const restorePost = endpoint({
  method: 'POST',
  path: '/admin/api/posts/:id/restore',
  summary: "Dismiss a post's reports and show it again",
  params: byId,
  reply: done,
});

export const removePost = endpoint({
  method: 'DELETE',
  path: '/admin/api/posts/:id',
  summary: 'Remove a post, with its replies and image',
  params: byId,
  reply: done,
});

export const expert = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
});
export type Expert = z.infer<typeof expert>;

export const listExperts = endpoint({
  method: 'GET',
  path: '/admin/api/experts',
  summary: 'The experts',
  reply: listOf(expert),
});

export const grantExpert = endpoint({
  method: 'POST',
  path: '/admin/api/experts',
  summary: 'Give an account the expert role',
  body: z.object({ email: emailAddress }),
  reply: expert,
});

export const withdrawExpert = endpoint({
  method: 'DELETE',
  path: '/admin/api/experts/:id',
  summary: 'Make an expert an aspirant again',
  params: byUuid,
  reply: done,
});
