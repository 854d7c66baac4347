import { answerWith } from './core/thread';
import { commitBatch } from './features/attempts/commit';

await answerWith(commitBatch);
