import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { ServerEvent } from '@mba/domain/api/events';
import type { Logger } from 'pino';
import type { Channel } from '../db/database';

export type Signal = ['event', ServerEvent, string?] | ['stale', string, string?] | ['gap'];

// PostgreSQL refuses a notification of 8,000 bytes.
const MOST_PAYLOAD = 7500;
const GATHER_MS = 25;

/** Socket events and cache drops, heard by this process at once and by the others through the database. Send after the commit. */
export class Signals {
  private readonly emitter = new EventEmitter<{
    event: [event: ServerEvent, userId?: string];
    stale: [cache: string, key?: string];
    gap: [];
  }>().setMaxListeners(0);
  readonly on = this.emitter.on.bind(this.emitter);
  /** How this process's own payloads begin. */
  private readonly opening = `["${randomUUID()}",`;
  private waiting: string[] = [];

  constructor(
    private readonly channel: Channel | null,
    private readonly log?: Logger,
  ) {}

  async listen(): Promise<void> {
    await this.channel?.listen(
      (payload) => {
        if (payload.startsWith(this.opening)) return;
        const [, ...signals] = JSON.parse(payload) as [origin: string, ...Signal[]];
        signals.forEach((signal) => this.hear(signal));
      },
      () => this.hear(['gap']),
    );
  }

  /** To one user's sockets, or to everybody's. */
  send(event: ServerEvent, userId?: string): void {
    this.raise(userId ? ['event', event, userId] : ['event', event]);
  }

  /** Drops one key of a cache, or all of it, in every process. */
  async markStale(cache: string, key?: string): Promise<void> {
    this.raise(key ? ['stale', cache, key] : ['stale', cache]);
    await this.flush();
  }

  async flush(): Promise<void> {
    const payloads: string[] = [];
    for (const signal of this.waiting.splice(0)) {
      const last = payloads.at(-1);
      if (last && last.length + signal.length < MOST_PAYLOAD)
        payloads[payloads.length - 1] = `${last},${signal}`;
      else payloads.push(signal);
    }
    if (payloads.length === 0) return;
    try {
      await this.channel?.send(payloads.map((payload) => `${this.opening}${payload}]`));
    } catch (error) {
      // The change itself is committed; caches expire and clients refresh when they reconnect.
      this.log?.warn({ err: error }, 'could not signal the other processes');
    }
  }

  private raise(signal: Signal): void {
    this.hear(signal);
    if (!this.channel) return;
    if (this.waiting.push(JSON.stringify(signal)) === 1)
      setTimeout(() => void this.flush(), GATHER_MS).unref();
  }

  hear(signal: Signal): void {
    if (signal[0] === 'event') this.emitter.emit('event', signal[1], signal[2]);
    else if (signal[0] === 'stale') this.emitter.emit('stale', signal[1], signal[2]);
    else this.emitter.emit('gap');
  }
}
