import { uploadPostImage } from '@mba/domain/api/images';
import * as api from '@mba/domain/api/wall';
import { useMutation } from '@tanstack/react-query';
import { call } from './api';
import { queryClient, TRY_TWICE } from './query-client';
import { changeFeed, dropFromFeed, FEED, showPost, threadKey, WALL } from './wall-cache';
import { nullIfGone } from './wall-reading';

/** Each write to the wall is harmless to repeat, so one whose answer never came is sent once more. */
export const useWallWrite = <Argument, Result>(write: (argument: Argument) => Promise<Result>) =>
  useMutation({
    mutationFn: (argument: Argument) => write(argument),
    ...TRY_TWICE,
  });

const refreshThread = (postId: string) => queryClient.invalidateQueries({ queryKey: threadKey(postId) });
const addressOf = (reply: api.PostReply) => ({ id: reply.postId, replyId: reply.id });

export const uploadImage = (form: FormData) => call(uploadPostImage, {}, { form });

/** Answered when the server already holds other words under a draft's id, since an earlier reply was lost. */
export interface EarlierVersion {
  replace: () => Promise<unknown>;
}

const POST_CONTENT = ['text', 'sectionTag', 'imageUrl', 'questionId'] as const;

function showSaved(post: api.Post) {
  showPost(post);
  void queryClient.invalidateQueries({ queryKey: FEED });
}

export async function editPost(id: string, draft: api.PostDraft): Promise<undefined> {
  const { text, sectionTag = null, imageUrl = null, questionId = null } = draft;
  showSaved(await call(api.editPost, { params: { id }, body: { text, sectionTag, imageUrl, questionId } }));
}

export async function sendPost(draft: api.PostDraft): Promise<EarlierVersion | undefined> {
  const post = await call(api.createPost, { body: draft });
  showSaved(post);
  const same = POST_CONTENT.every((field) => post[field] === (draft[field] ?? null));
  return same ? undefined : { replace: () => editPost(post.id, draft) };
}

export async function deletePost(id: string) {
  await call(api.deletePost, { params: { id } }).catch(nullIfGone);
  dropFromFeed(id);
}

export async function reportPost(id: string) {
  const post = await call(api.reportPost, { params: { id } }).catch(nullIfGone);
  if (post && !post.hidden) return;
  dropFromFeed(id);
  void refreshThread(id);
}

export async function setUpvote({ id, upvoted }: Pick<api.Post, 'id' | 'upvoted'>) {
  showPost(await call(api.setUpvote, { params: { id }, body: { upvoted } }));
}

export async function sendReply(postId: string, body: api.ReplyDraft): Promise<EarlierVersion | undefined> {
  const reply = await call(api.createReply, { params: { id: postId }, body });
  await refreshThread(postId);
  if (reply.text === body.text) return undefined;
  return { replace: () => deleteReply(reply).then(() => sendReply(postId, body)) };
}

export async function deleteReply(reply: api.PostReply) {
  await call(api.deleteReply, { params: addressOf(reply) }).catch(nullIfGone);
  await refreshThread(reply.postId);
}

export async function toggleAccepted(reply: api.PostReply) {
  await call(api.setAccepted, { params: addressOf(reply), body: { accepted: !reply.accepted } });
  await refreshThread(reply.postId);
}

export async function blockAuthor(id: string) {
  await call(api.blockAuthor, { params: { id } });
  changeFeed((items) => items.filter(({ authorId }) => authorId !== id));
  void queryClient.invalidateQueries({ queryKey: WALL });
}

export async function unblockAuthor(id: string) {
  await call(api.unblockAuthor, { params: { id } });
  // Their posts may belong anywhere among the loaded pages.
  void queryClient.resetQueries({ queryKey: FEED });
  await queryClient.invalidateQueries({ queryKey: WALL });
}
