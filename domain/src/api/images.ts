import { z } from 'zod';
import { byId } from './common';
import { endpoint } from './endpoint';

export const IMAGE_LIMITS = {
  megabytes: 5,
  megapixels: 64,
  /** Larger images are scaled down to fit a square of this side. */
  keptPixels: 1600,
  uploadsPerHour: 30,
  /** An upload that nothing uses is forgotten after this long. */
  unusedHours: 24,
} as const;

export const MOST_IMAGE_BYTES = IMAGE_LIMITS.megabytes * 1024 * 1024;

const uploading = {
  method: 'POST',
  upload: { maxBytes: MOST_IMAGE_BYTES },
  reply: z.object({ imageUrl: z.string() }),
} as const;

export const uploadPostImage = endpoint({
  ...uploading,
  path: '/images',
  summary: 'Upload a JPEG, PNG, WebP or GIF for a post',
});

export const uploadQuestionImage = endpoint({
  ...uploading,
  path: '/admin/api/images',
  summary: 'Upload a JPEG, PNG, WebP or GIF for a question or a set',
});

export const getImage = endpoint({
  method: 'GET',
  path: '/images/:id',
  summary: 'An uploaded image',
  public: true,
  params: byId,
  reply: z.string().describe('The bytes of a WebP image'),
});
