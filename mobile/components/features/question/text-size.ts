import { z } from 'zod';
import { create } from 'zustand';
import { parseJson } from '@/src/lib/json';
import { disk } from '@/src/stores/disk';

export const TEXT_SIZES = [0.9, 1, 1.15, 1.3, 1.5] as const;

// It belongs to the phone, not to the account.
const KEY = 'mba/question-text-size';
const textSize = z.literal(TEXT_SIZES);

/** The reader's own size for questions, which multiplies the system's font scale. */
export const useTextSize = create<{ size: z.infer<typeof textSize> }>(() => ({ size: 1 }));

export async function restoreTextSize() {
  const size = parseJson(textSize, await disk.read(KEY));
  if (size) useTextSize.setState({ size });
}

/** Resolves to false when the phone had no room to remember the new size. */
export async function stepTextSize(step: 1 | -1): Promise<boolean> {
  const current = useTextSize.getState().size;
  const size = TEXT_SIZES[TEXT_SIZES.indexOf(current) + step] ?? current;
  useTextSize.setState({ size });
  return disk.write(KEY, JSON.stringify(size));
}

void restoreTextSize();
