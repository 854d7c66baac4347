import type { Core } from '../../core/core';
import { dropPracticeCatalogue } from '../practice/catalogue';
import { papers } from '../tests/paper';

/** Call after the commit of any change to topics, questions or sets: it drops what was cached from them. */
export async function bankChanged(core: Core): Promise<void> {
  await papers(core).drop();
  await dropPracticeCatalogue(core);
}
