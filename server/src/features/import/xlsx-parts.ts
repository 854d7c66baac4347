import { IMPORT_LIMITS } from '@mba/domain/api/import';
import { Unzip, UnzipInflate } from 'fflate';
import { Parser } from 'saxen';
import { Refusal } from '../../core/refusal';
import { byteSlicesOf } from './table';

/** A workbook's XML files, by path. */
export type Parts = Record<string, Uint8Array>;

const MOST_PARTS = 2000;

const tooLargeUnpacked = () =>
  new Refusal(
    'tooLarge',
    `A workbook can hold at most ${IMPORT_LIMITS.unpackedBytes / 1024 / 1024} MB once unpacked, in ${MOST_PARTS} parts. Copy the questions to a new one, or save them as "CSV UTF-8".`,
  );

/** Counts the bytes as they come out, since the sizes that an archive declares can be false. */
export async function unpack(content: Buffer): Promise<Parts> {
  const parts: Parts = {};
  let size = 0;
  let count = 0;
  const archive = new Unzip((file) => {
    if (++count > MOST_PARTS) throw tooLargeUnpacked();
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, last) => {
      if (error) throw error;
      size += chunk.length;
      if (size > IMPORT_LIMITS.unpackedBytes) throw tooLargeUnpacked();
      chunks.push(chunk);
      if (last) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for await (const slice of byteSlicesOf(content)) archive.push(slice);
  archive.push(new Uint8Array(), true);
  return parts;
}

interface Visitor {
  open(tag: string, attribute: (name: string) => string | undefined): void;
  close?(tag: string): void;
  text?(text: string): void;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Walks one part in slices. A part that the workbook lacks is empty. */
export async function walk(part: Uint8Array | undefined, visitor: Visitor): Promise<void> {
  if (!part) return;
  const parser = new Parser({ proxy: true })
    .on('openTag', (element, decode) =>
      visitor.open(withoutPrefix(element.name), (name) => {
        const value = element.attrs[name];
        return value && decode(value);
      }),
    )
    .on('closeTag', (element) => visitor.close?.(withoutPrefix(element.name)))
    .on('text', (text) => visitor.text?.(text));
  const decoder = new TextDecoder();
  for await (const slice of byteSlicesOf(part, 64 * 1024))
    parser.write(decoder.decode(slice, { stream: true }));
  parser.end();
}

/** The sheets that are not hidden, in the order of their tabs. */
export async function visibleSheets(parts: Parts): Promise<{ name: string; part?: Uint8Array }[]> {
  const paths = new Map<string | undefined, string>();
  await walk(parts['xl/_rels/workbook.xml.rels'], {
    open(_tag, attribute) {
      const target = attribute('Target') ?? '';
      paths.set(attribute('Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    },
  });
  const sheets = new Map<string | undefined, string>();
  await walk(parts['xl/workbook.xml'], {
    open(tag, attribute) {
      if (tag === 'sheet' && (attribute('state') ?? 'visible') === 'visible')
        sheets.set(paths.get(attribute('r:id')), attribute('name') ?? '');
    },
  });
  return [...sheets].map(([path = '', name]) => ({ name, part: parts[path] }));
}
