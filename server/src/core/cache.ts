import { LRUCache } from 'lru-cache';
import type { Store } from './core';

interface Entry<Value> {
  loading: Promise<Value>;
  value?: Value;
}

// A backstop for a process that died between its commit and its signal.
const LONGEST_LIFE_MS = 60_000;

/** A read-through cache that every process drops together. `load` must not be reached from inside a transaction. */
export class SharedCache<Value> {
  private readonly entries: LRUCache<string, Entry<Value>>;

  constructor(
    private readonly core: Store,
    private readonly name: string,
    size: number,
    private readonly load: (key: string) => Promise<Value>,
  ) {
    this.entries = new LRUCache({ max: size, ttl: LONGEST_LIFE_MS, ttlResolution: 1000 });
    core.signals.on('stale', (cache, key) => {
      if (cache !== name) return;
      if (key) this.entries.delete(key);
      else this.entries.clear();
    });
    core.signals.on('gap', () => this.entries.clear());
  }

  get(key: string): Promise<Value> {
    return this.entries.get(key)?.loading ?? this.reload(key);
  }

  /** The value if it is already here. */
  peek(key: string): Value | undefined {
    return this.entries.get(key)?.value;
  }

  // The promise is what is stored, so a load that a drop overtakes cannot put an old value back.
  reload(key: string): Promise<Value> {
    const entry: Entry<Value> = { loading: this.load(key) };
    this.entries.set(key, entry);
    entry.loading.then(
      (value) => (entry.value = value),
      () => this.entries.peek(key) === entry && this.entries.delete(key),
    );
    return entry.loading;
  }

  /** Call after the commit that changed the value. With no key, drops everything. */
  drop(key?: string): Promise<void> {
    return this.core.signals.markStale(this.name, key);
  }
}
