// A second thread with database connections of its own, so that the first is left to speak HTTP.
import { once } from 'node:events';
import { type MessagePort, parentPort, Worker, workerData } from 'node:worker_threads';
import { driverError, errorCode } from '../db/database';
import { openPostgresql } from '../db/postgresql';
import type { Store } from './core';
import { type Signal, Signals } from './signals';

export interface Thread {
  /** The question and its answer are plain data. */
  ask(question: unknown): Promise<unknown>;
  close(): Promise<void>;
}

type ToThread = ['ask', id: number, question: unknown] | ['hear', Signal] | ['close'];
/** An error loses its own fields on the way, so its code goes beside it. */
type Reply = { id: number; answer: unknown } | { id: number; error: Error; code: string };

/** Starts the module in `file`, which calls `answerWith`. Its uncaught errors end the process, as this thread's do. */
export async function startThread(file: string, databaseUrl: string, signals: Signals): Promise<Thread> {
  const worker = new Worker(file, { workerData: databaseUrl });
  const post = (message: ToThread) => worker.postMessage(message);
  await once(worker, 'message');
  // Messages keep their order, so the thread has dropped a cache before it takes any later request.
  signals.on('stale', (cache, key) => post(['hear', ['stale', cache, key]]));
  signals.on('gap', () => post(['hear', ['gap']]));

  // Slots, not a Map: a Map's outgrown tables keep every reply alive until the next full collection.
  const waiting: (((reply: Reply) => void) | null)[] = [];
  worker.on('message', (reply: Reply) => waiting[reply.id]?.(reply));
  return {
    async ask(question) {
      const id = waiting.includes(null) ? waiting.indexOf(null) : waiting.length;
      post(['ask', id, question]);
      const reply = await new Promise<Reply>((resolve) => (waiting[id] = resolve));
      waiting[id] = null;
      if ('error' in reply) throw Object.assign(reply.error, { code: reply.code });
      return reply.answer;
    },
    async close() {
      post(['close']);
      await once(worker, 'exit');
    },
  };
}

/** The thread's own side. */
export async function answerWith<Question>(
  answer: (store: Store, question: Question) => Promise<unknown>,
): Promise<void> {
  const port = parentPort as MessagePort;
  const post = (reply: Reply) => port.postMessage(reply);
  const store = { ...(await openPostgresql(workerData)), signals: new Signals(null) };
  port.on('message', (message: ToThread) => {
    if (message[0] === 'close') return void store.close().finally(() => port.close());
    if (message[0] === 'hear') return store.signals.hear(message[1]);
    const [, id, question] = message;
    answer(store, question as Question).then(
      (given) => post({ id, answer: given }),
      (error) => post({ id, error: driverError(error) as Error, code: errorCode(error) }),
    );
  });
  port.postMessage('ready');
}
