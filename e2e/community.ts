import { sendMessage } from '@mba/domain/api/messages';
import { blockAuthor, createPost, createReply } from '@mba/domain/api/wall';
import type { TestServer, TestUser } from '../server/src/testing/server';
import { addTest, takeTest } from './support';

/** Fills the wall, the inbox, the ranking and the blocked list for `user`, with names as long as they come. */
export async function addCommunity(server: TestServer, user: TestUser) {
  const expert = await server.signIn(undefined, { displayName: 'Quantitative aptitude mentor 1' });
  const hidden = await server.signIn(undefined, { publicProfile: false });
  const blocked = await server.signIn(undefined, { displayName: 'Seller of handwritten notes 24' });
  await server.changeUser(expert.id, { role: 'expert' });
  await user.call(blockAuthor, { params: { id: blocked.id } });

  const text = 'Two trains start towards each other. Why do we add their speeds?';
  const post = await user.call(createPost, { body: { text, sectionTag: 'QUANT' } });
  await expert.call(createReply, { params: post, body: { text: 'Both of them close the same gap.' } });

  const paper = await addTest(server);
  for (const [place, taker] of [expert, hidden, user].entries())
    await takeTest(server, taker, paper.id, 9 - place, 1);
  await server.runJobs('recompute ranking');

  const admin = await server.signInAdmin();
  for (const type of ['OFFER', 'EXAM_UPDATE', 'NEW_SET'] as const) {
    const body = { type, title: 'Registration closes on Friday', body: 'Keep your documents ready.' };
    await admin.call(sendMessage, { body: { ...body, targetRef: `test:${paper.id}` } });
  }
  return { postId: post.id, expertId: expert.id, testId: paper.id };
}
