import { z } from 'zod';
import { ROLES } from './account';
import {
  byId,
  byUuid,
  done,
  id,
  imageUrl,
  isoTime,
  listOf,
  paged,
  requiredText,
  section,
  uuid,
} from './common';
import { endpoint } from './endpoint';

export const WALL_LIMITS = {
  characters: 2000,
  postsPerPage: 20,
  repliesPerPost: 500,
  reportsToHide: 3,
  blockedAuthors: 500,
  perHour: { posts: 10, replies: 60, edits: 120, reports: 30, reactions: 600 },
} as const;

const authored = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(ROLES),
  text: z.string(),
  createdAt: isoTime,
});
export type Authored = z.infer<typeof authored>;

export const post = authored.extend({
  kind: z.enum(['USER', 'DAILY_FOUR']),
  imageUrl: z.string().nullable(),
  sectionTag: section.nullable(),
  /** The question that the post asks about. Opening it checks the reader's access. */
  questionId: z.string().nullable(),
  /** The day's four, on the pinned post. */
  questionIds: z.array(z.string()).nullable(),
  upvotes: z.int(),
  /** By the reader. */
  upvoted: z.boolean(),
  replyCount: z.int(),
  /** Reports that await review. */
  reported: z.int(),
  hidden: z.boolean(),
  edited: z.boolean(),
});
export type Post = z.infer<typeof post>;

export const reply = authored.extend({ postId: z.string(), accepted: z.boolean() });
export type PostReply = z.infer<typeof reply>;

export const postDraft = z.object({
  /** The client's own, so that a retry is harmless. */
  id: uuid.optional(),
  text: requiredText('A post', WALL_LIMITS.characters),
  sectionTag: section.nullish(),
  imageUrl: imageUrl.nullish(),
  questionId: id.nullish(),
});
export type PostDraft = z.infer<typeof postDraft>;

/** What is left out stays as it is; null removes it. */
export const postChanges = postDraft
  .omit({ id: true })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Say what to change in the post.');
export type PostChanges = z.infer<typeof postChanges>;

export const replyDraft = z.object({
  id: uuid.optional(),
  text: requiredText('A reply', WALL_LIMITS.characters),
});
export type ReplyDraft = z.infer<typeof replyDraft>;

export const mayAccept = (user: Pick<Authored, 'id'> & { role: string }, asked: { authorId: string }) =>
  user.id === asked.authorId || user.role === 'expert';

export const listPosts = endpoint({
  method: 'GET',
  path: '/wall',
  summary: "The newest posts; the first page starts with today's four questions",
  query: paged,
  reply: listOf(post),
});

export const createPost = endpoint({
  method: 'POST',
  path: '/wall',
  summary: 'Write a post',
  body: postDraft,
  reply: post,
});

const onPost = { path: '/wall/:id', params: byId, reply: post } as const;
export const getPost = endpoint({ ...onPost, method: 'GET', summary: 'One post' });
export const editPost = endpoint({
  ...onPost,
  method: 'PATCH',
  summary: 'Edit your post',
  body: postChanges,
});
export const deletePost = endpoint({
  ...onPost,
  method: 'DELETE',
  summary: 'Delete your post, with its replies and image',
  reply: done,
});

export const reportPost = endpoint({
  ...onPost,
  method: 'POST',
  path: '/wall/:id/report',
  summary: 'Report a post',
});

export const setUpvote = endpoint({
  ...onPost,
  method: 'PUT',
  path: '/wall/:id/upvote',
  summary: 'Give or take back an upvote',
  body: z.object({ upvoted: z.boolean() }),
});

const onReplies = { path: '/wall/:id/replies', params: byId } as const;
export const listReplies = endpoint({
  ...onReplies,
  method: 'GET',
  summary: "A post's replies: the accepted one, then the oldest first",
  reply: listOf(reply),
});
export const createReply = endpoint({
  ...onReplies,
  method: 'POST',
  summary: 'Reply to a post',
  body: replyDraft,
  reply,
});

const onReply = { params: z.object({ id, replyId: id }), reply: done } as const;
export const deleteReply = endpoint({
  ...onReply,
  method: 'DELETE',
  path: '/wall/:id/replies/:replyId',
  summary: 'Delete your reply',
});
export const setAccepted = endpoint({
  ...onReply,
  method: 'PUT',
  path: '/wall/:id/replies/:replyId/accepted',
  summary: "Accept a reply, or take that back; for the post's author and experts",
  body: z.object({ accepted: z.boolean() }),
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The authors whom you have blocked',
  reply: listOf(z.object({ id: z.string(), displayName: z.string() })),
});

const onBlock = { path: '/blocks/:id', params: byUuid, reply: done } as const;
export const blockAuthor = endpoint({
  ...onBlock,
  method: 'PUT',
  summary: "Stop seeing an author's posts and replies",
});
export const unblockAuthor = endpoint({ ...onBlock, method: 'DELETE', summary: 'See an author again' });
