import { z } from 'zod';

export const SOCKET_PATH = '/socket';
/** The close code for a missing, wrong or ended session. */
export const SOCKET_SIGNED_OUT = 4401;

/** The client's first message. The token stays out of the URL, where logs would keep it. */
export const socketHello = z.object({ token: z.string() });

/** Events name what changed; the client reads the rest through the API, which checks access. */
export const serverEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('attempt.scored'), attemptId: z.string(), testId: z.string() }),
  /** A test was scheduled, published or re-keyed. Sent to everybody. */
  z.object({ type: z.literal('test.updated'), testId: z.string() }),
  z.object({ type: z.literal('practice.recorded') }),
  z.object({ type: z.literal('post.created'), postId: z.string() }),
  /** Also sent when its replies or upvotes change. */
  z.object({ type: z.literal('post.updated'), postId: z.string() }),
  z.object({ type: z.literal('post.deleted'), postId: z.string() }),
  z.object({ type: z.literal('message.new') }),
]);
export type ServerEvent = z.infer<typeof serverEvent>;
