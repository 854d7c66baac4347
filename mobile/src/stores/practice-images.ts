import type { PracticeQuestions } from '@mba/domain/api/practice';
import { useQueries } from '@tanstack/react-query';
import { z } from 'zod';
import { files } from '@/src/platform/files';
import { downloadImage } from '@/src/services/image-download';
import { defineRecord } from './records';
import { useUser } from './session';

export const IMAGES_KEPT = 60;

/** The paths of the images on the disk, oldest first. Precious, or their files could never be removed. */
const keptPaths = defineRecord({
  name: 'practice-images',
  storage: 'precious',
  version: 1,
  schema: z.array(z.string()),
});
const folderOf = (userId: string, path: string) => `${userId}/practice${path}`;
let writing: Promise<unknown> = Promise.resolve();

async function keep(userId: string, path: string, image: string) {
  const paths = [...new Set((await keptPaths.read(userId)) ?? []).add(path)];
  for (const oldest of paths.slice(0, -IMAGES_KEPT)) await files.removeFolder(folderOf(userId, oldest));
  if (await keptPaths.write(userId, paths.slice(-IMAGES_KEPT)))
    await files.write(`${folderOf(userId, path)}/image`, image);
}

async function imageAt(userId: string, path: string): Promise<string> {
  const kept = await files.read(`${folderOf(userId, path)}/image`).catch(() => null);
  if (kept) return kept;
  const image = await downloadImage(path);
  // With no room on the disk, the image still shows for now.
  writing = writing.then(() => keep(userId, path, image)).catch(() => undefined);
  return image;
}

/** Fetches these questions' images ahead and keeps them for use offline. Gives each by its path, once it is here. */
export function usePracticeImages({ items, sets }: PracticeQuestions) {
  const userId = useUser().id;
  const wanted = items.flatMap((question) =>
    question.locked ? [] : [sets.find(({ id }) => id === question.setId)?.imageUrl, question.imageUrl],
  );
  const paths = [...new Set(wanted.filter((path) => typeof path === 'string'))].slice(0, IMAGES_KEPT);
  const images = useQueries({
    queries: paths.map((path) => ({
      queryKey: ['practice-image', path],
      queryFn: () => imageAt(userId, path),
      networkMode: 'offlineFirst' as const,
      staleTime: Infinity,
    })),
  });
  return (path: string | null) => (path && images[paths.indexOf(path)]?.data) ?? path;
}
