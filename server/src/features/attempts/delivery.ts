import { constants, crc32, deflateRawSync } from 'node:zlib';
import { paper as paperSchema } from '@mba/domain/api/attempts';
import { RawReply } from '../../core/feature';
import { oncePerPaper } from '../tests/paper';
import { outlineOf } from '../tests/test-rows';
import { attemptJson, type HeldAttempt } from './views';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const PLAIN = { 'content-type': 'application/json; charset=utf-8', vary: 'accept-encoding' };
const GZIPPED = { ...PLAIN, 'content-encoding': 'gzip' };

/** The part of the reply that is the same for every taker: an open JSON object, and an unfinished gzip stream of it. */
const openingOf = oncePerPaper((paper) => {
  // The schema drops the keys and explanations.
  const shown = paperSchema.parse({ ...paper, test: outlineOf(paper.test) });
  const plain = Buffer.from(`${JSON.stringify(shown).slice(0, -1)},`);
  const deflated = deflateRawSync(plain, { level: 9, finishFlush: constants.Z_SYNC_FLUSH });
  return { plain, gzipped: Buffer.concat([GZIP_HEADER, deflated]), checksum: crc32(plain) };
});

/**
 * An attempt with its paper. The paper is serialised and compressed once; each taker's own part is
 * appended as deflate's last, stored block (RFC 1951, 3.2.4), followed by gzip's trailer (RFC 1952, 2.3).
 */
export function deliver(held: HeldAttempt, now: number, acceptsGzip: boolean): RawReply {
  const opening = openingOf(held.paper);
  const own = Buffer.from(attemptJson(held, now).slice(1));
  if (!acceptsGzip) return new RawReply(Buffer.concat([opening.plain, own]), PLAIN);

  const blockHeader = Buffer.from([1, own.length, own.length >> 8, ~own.length, ~own.length >> 8]);
  const trailer = Buffer.allocUnsafe(8);
  trailer.writeUInt32LE(crc32(own, opening.checksum));
  trailer.writeUInt32LE(opening.plain.length + own.length, 4);
  return new RawReply(Buffer.concat([opening.gzipped, blockHeader, own, trailer]), GZIPPED);
}
