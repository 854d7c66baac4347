import { IMAGE_LIMITS } from '@mba/domain/api/images';
import sharp from 'sharp';
import { Refusal } from '../../core/refusal';

const { megapixels, keptPixels } = IMAGE_LIMITS;

// Users' files reach no other decoder, such as the one for SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`),
});

function unreadable(): never {
  throw new Refusal('invalid', 'That file is not an image that can be read. Use a JPEG, PNG, WebP or GIF.');
}

const isHeic = (file: Buffer) => /^ftyp(hei[cxms]|hev[cx]|mif1)$/.test(file.toString('latin1', 4, 12));

/** Draws the picture afresh as a WebP, upright and without the file's metadata, which can hold a location. */
export async function cleanImage(file: Buffer): Promise<Buffer> {
  if (isHeic(file)) throw new Refusal('invalid', 'HEIC photos cannot be read. Save it as a JPEG first.');
  if (file.length === 0) unreadable();
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > megapixels * 1e6) {
    throw new Refusal('tooLarge', `An image can have at most ${megapixels} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(keptPixels, keptPixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, smartSubsample: true })
    .toBuffer()
    .catch(unreadable);
}
