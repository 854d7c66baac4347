import { randomUUID } from 'node:crypto';
import { createSet } from '@mba/domain/api/admin-bank';
import { createTest } from '@mba/domain/api/admin-tests';
import { startAttempt } from '@mba/domain/api/attempts';
import type { Endpoint } from '@mba/domain/api/endpoint';
import { uploadPostImage } from '@mba/domain/api/images';
import { sendMessage } from '@mba/domain/api/messages';
import { createPost, createReply } from '@mba/domain/api/wall';
import { DAY, HOUR, toIso } from '@mba/domain/india-time';
import sharp from 'sharp';
import { z } from 'zod';
import { addQuestions, addTest, takeTest } from './papers';
import { addPractice } from './practice';
import type { TestServer } from './server';

type Shape = z.core.JSONSchema.JSONSchema;
type Fields = Record<string, unknown>;

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const SHEET = 'question,option a,option b,option c,option d,answer\nWhat is 2 + 2?,3,4,5,6,B\n';

export const fileFor = ({ path }: Endpoint) =>
  path.endsWith('/import') ? { name: 'a.csv', content: SHEET } : { name: 'a.png', content: PICTURE };

/** The value that `named` has for a field, or else the plainest one that fits its schema. */
function sampleOf(shape: Shape, named: Fields): unknown {
  const [first] = shape.anyOf ?? shape.oneOf ?? [];
  if (first) return sampleOf(first, named);
  if (shape.enum) return shape.enum[0];
  if (shape.type === 'object') {
    const names = shape.properties ? Object.keys(shape.properties) : (shape.required ?? []);
    const shapeOf = (name: string) => (shape.properties?.[name] ?? shape.additionalProperties) as Shape;
    return Object.fromEntries(
      names.map((name) => [name, name in named ? named[name] : sampleOf(shapeOf(name), named)]),
    );
  }
  if (shape.type === 'array') return [sampleOf(shape.items as Shape, named)];
  if (shape.type === 'boolean') return false;
  if (shape.type === 'integer' || shape.type === 'number') return shape.minimum ?? 1;
  return shape.const ?? (shape.format === 'uuid' ? randomUUID() : `Words ${randomUUID().slice(0, 8)}`);
}

/** A request to the route with every field given. `ids` are by the part of the path before each parameter. */
export function sampleRequest(endpoint: Endpoint, ids: Record<string, string>, named: Fields) {
  const sample = (schema?: z.ZodType) =>
    schema && sampleOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), named);
  const params = [...endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, kind = '', name]) => [
    name,
    ids[kind],
  ]);
  return {
    params: Object.fromEntries(params) as Fields,
    query: sample(endpoint.query) as Fields | undefined,
    body: sample(endpoint.body),
    file: endpoint.upload && fileFor(endpoint),
  };
}

/** A new user with one of everything, and a request to the route that is right for them. */
export async function validRequest(server: TestServer, endpoint: Endpoint) {
  const { path } = endpoint;
  const forAdmin = path.startsWith('/admin/');
  const [user, other, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
  await server.changeUser(other.id, { role: 'expert' });
  const now = server.clock.now();
  const { topicId, ids: practice } = await addPractice(server, 5);
  const test = await addTest(server, { counts: [2] });
  const finished = await takeTest(server, user, test.id, 0, 2);
  const running = await user.call(startAttempt, { params: { id: test.id } });
  const questionIds = await addQuestions(server, 1, { pool: 'TEST', topicId });
  const window = { opensAt: toIso(now + HOUR), closesAt: toIso(now + DAY) };
  const paper = { title: 'Draft', kind: 'TOPIC' as const, questionIds, durationMin: 1, ...window };
  const draft = await admin.call(createTest, { body: paper });
  const set = await admin.call(createSet, { body: { topicId, pool: 'PRACTICE', passage: 'A passage' } });
  const message = await admin.call(sendMessage, { body: { type: 'OFFER', title: 'Offer', body: 'Today' } });
  const post = await (path.endsWith('/report') ? other : user).call(createPost, {
    body: { text: 'A doubt' },
  });
  const reply = await user.call(createReply, { params: { id: post.id }, body: { text: 'An answer' } });
  const { imageUrl } = await user.call(uploadPostImage, { file: fileFor(uploadPostImage) });

  if (path.startsWith('/ranking')) await server.runJobs('recompute ranking');

  const [questionId = '', inTest = ''] = [practice[4], test.questionIds[0]];
  const ids = {
    ...{ topics: topicId, questions: questionId, bookmarks: questionId, sets: set.id, messages: message.id },
    ...{
      wall: post.id,
      posts: post.id,
      replies: reply.id,
      blocks: other.id,
      experts: other.id,
      ranking: user.id,
    },
    tests: forAdmin ? draft.id : test.id,
    attempts: /result|review/.test(path) ? finished.id : running.id,
    images: imageUrl.replace('/images/', ''),
    'daily-four': toIso(now + DAY).slice(0, 10),
  };
  const named = {
    ...{ ...window, topicId, setId: null, forTestId: draft.id, cursor: '1_1', at: toIso(now), exam: null },
    ...{
      email: other.user.email,
      code: undefined,
      options: ['One', 'Two', 'Three', 'Four'],
      throughId: message.id,
    },
    ...{
      answers: { [inTest]: 1 },
      changedAt: { [inTest]: 0 },
      timeSpentMs: { [inTest]: 9 },
      marked: [inTest],
    },
    ...{ sendId: randomUUID(), targetRef: `test:${test.id}`, transactionId: randomUUID(), platform: 'local' },
    ...(endpoint.method === 'GET' && { exam: 'CAT' }),
    imageUrl: forAdmin ? null : imageUrl,
    questionId: path.startsWith('/notebook') ? inTest : questionId,
    questionIds: path.includes('daily-four')
      ? practice.slice(0, 4)
      : await addQuestions(server, 1, { pool: 'TEST', topicId }),
    kind: 'TOPIC',
  };
  return {
    client: forAdmin ? admin : user,
    request: sampleRequest(endpoint, ids, named),
    ids: Object.values(ids),
  };
}
