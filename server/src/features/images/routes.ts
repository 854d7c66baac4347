import { getImage, uploadPostImage, uploadQuestionImage } from '@mba/domain/api/images';
import { HOUR } from '@mba/domain/india-time';
import { type Feature, RawReply, route } from '../../core/feature';
import { forgetUnusedImages, readImage, storeImage, storePostImage } from './storage';

export const images: Feature = {
  routes: [
    route(uploadPostImage, (core, { viewer, file }) => storePostImage(core, file.content, viewer.id)),
    route(uploadQuestionImage, (core, { file }) => storeImage(core, file.content, null)),
    route(getImage, async (core, { params }) => {
      const { content, contentType } = await readImage(core, params.id);
      return new RawReply(content, {
        'content-type': contentType,
        'cache-control': 'public, max-age=31536000, immutable',
        'x-content-type-options': 'nosniff',
      });
    }),
  ],
  jobs: [{ name: 'forget unused images', everyMs: HOUR, run: forgetUnusedImages }],
};
