import { IMAGE_LIMITS, MOST_IMAGE_BYTES } from '@mba/domain/api/images';
import { useMutation } from '@tanstack/react-query';
import { pickImage } from '@/src/platform/image-picker';
import { ApiError } from '@/src/services/api';
import { uploadImage } from '@/src/services/wall-writing';

/** Uploads as soon as an image is picked, so that a draft need keep only its address. */
export function useImageAttachment(onUploaded: (imageUrl: string) => void) {
  const attaching = useMutation({
    async mutationFn() {
      const picked = await pickImage();
      if (typeof picked === 'string') return picked;
      if (picked.bytes && picked.bytes > MOST_IMAGE_BYTES) {
        throw new ApiError(
          413,
          `An image can be at most ${IMAGE_LIMITS.megabytes} MB. Choose a smaller one.`,
        );
      }
      onUploaded((await uploadImage(picked.form)).imageUrl);
      return 'attached';
    },
  });
  const { error } = attaching;
  return {
    attach: () => attaching.mutate(),
    busy: attaching.isPending,
    denied: attaching.data === 'denied',
    problem:
      error && (error instanceof ApiError ? error.message : 'That file could not be opened as an image.'),
  };
}
