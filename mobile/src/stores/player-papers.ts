import { paper as paperSchema } from '@mba/domain/api/attempts';
import type { z } from 'zod';
import { create } from 'zustand';
import { parseJson } from '@/src/lib/json';
import { files } from '@/src/platform/files';
import { downloadImage } from '@/src/services/image-download';

export type Paper = z.infer<typeof paperSchema>;

export interface OpenPaper {
  paper: Paper;
  /** Data URLs, by the server's path. */
  images: Record<string, string>;
}

/** By attempt id. On the disk a paper and its images are files, since they can outgrow AsyncStorage. */
export const usePapers = create<Record<string, OpenPaper>>(() => ({}));

const gathering = new Map<string, Promise<void>>();
const ignore = () => null;

const imagePathsOf = ({ questions, sets }: Paper) =>
  new Set(
    questions.flatMap(({ setId, imageUrl }) =>
      [sets.find(({ id }) => id === setId)?.imageUrl, imageUrl].filter((path) => typeof path === 'string'),
    ),
  );

async function gather(userId: string, id: string, { paper, images }: OpenPaper) {
  const missing = [...imagePathsOf(paper)].filter((path) => !images[path]);
  const fileOf = (path: string) => `${userId}/${id}${path}`;
  const show = (path: string, image: string) =>
    usePapers.setState(({ [id]: open }) =>
      open ? { [id]: { ...open, images: { ...open.images, [path]: image } } } : {},
    );

  const absent: string[] = [];
  for (const path of missing) {
    const image = await files.read(fileOf(path)).catch(ignore);
    if (image) show(path, image);
    else absent.push(path);
  }
  // One at a time and in the paper's order, so that a weak connection still has room for the answers.
  for (const path of absent) {
    const image = await downloadImage(path).catch(ignore);
    if (!usePapers.getState()[id]) return;
    if (!image) continue;
    show(path, image);
    await files.write(fileOf(path), image).catch(ignore);
  }
}

/** Brings the paper's missing images from the disk, or else the server. */
export async function gatherImages(userId: string, id: string) {
  const open = usePapers.getState()[id];
  if (!open) return;
  const run = gathering.get(id) ?? gather(userId, id, open).finally(() => gathering.delete(id));
  gathering.set(id, run);
  await run;
}

const hold = (id: string, paper: Paper) =>
  usePapers.setState((papers) => ({ [id]: { paper, images: papers[id]?.images ?? {} } }));

/** Resolves to false when the phone had no room; the paper then lasts until the app closes. */
export function keepPaper(userId: string, id: string, { test, questions, sets }: Paper): Promise<boolean> {
  const paper = { test, questions, sets };
  hold(id, paper);
  return files.write(`${userId}/${id}/paper`, JSON.stringify(paper)).then(
    () => true,
    () => false,
  );
}

/** Resolves to whether the phone has the paper. */
export async function restorePaper(userId: string, id: string): Promise<boolean> {
  if (usePapers.getState()[id]) return true;
  const paper = parseJson(paperSchema, await files.read(`${userId}/${id}/paper`).catch(ignore));
  if (paper) hold(id, paper);
  return paper !== null;
}

export async function discardPaper(userId: string, id: string) {
  usePapers.setState(({ [id]: _discarded, ...rest }) => rest, true);
  await files.removeFolder(`${userId}/${id}`).catch(ignore);
}

export const discardPapersOf = (userId: string) => files.removeFolder(userId).catch(ignore);
