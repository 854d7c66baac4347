import { getImage, MOST_IMAGE_BYTES, uploadPostImage, uploadQuestionImage } from '@mba/domain/api/images';
import { createPost, deletePost, editPost } from '@mba/domain/api/wall';
import { DAY } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { questions } from '../../db/schema/bank';
import { addQuestions } from '../../testing/papers';
import type { TestUser } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const plain = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const png = await plain().png().toBuffer();
const asFile = (content: string | Uint8Array = png) => ({ file: { name: 'photo.png', content } });
const upload = async (user: TestUser, content?: Uint8Array) =>
  (await user.call(uploadPostImage, asFile(content))).imageUrl;
const fetchImage = (url: string) => server.nobody.send(getImage, { params: { id: url.split('/').at(-1) } });
const statusOf = async (url: string) => (await fetchImage(url)).status;

test('a photo is turned upright, scaled down and stripped of its location', async () => {
  const photo = await plain(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 36/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { response } = await fetchImage(await upload(await server.signIn(), photo));
  const { width, height, exif, xmp } = await sharp(response.rawPayload).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 800, height: 1600 });
  expect(response.headers).toMatchObject({
    'content-type': 'image/webp',
    'x-content-type-options': 'nosniff',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test.each([
  ['text', 'not a picture', /not an image/],
  ['nothing', '', /not an image/],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /Use a JPEG/],
  ['half a PNG', png.subarray(0, png.length - 30), /not an image/],
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', /HEIC.*JPEG/],
])('%s named as a PNG is refused', async (_, content, reason) => {
  const reply = await (await server.signIn()).send(uploadPostImage, asFile(content));
  expect(reply).toMatchObject({ status: 400, message: expect.stringMatching(reason) });
});

test('5 MB is taken, and one byte more is not', async () => {
  const user = await server.signIn();
  const padded = (bytes: number) => Buffer.concat([png], bytes);
  expect(await statusOf(await upload(user, padded(MOST_IMAGE_BYTES)))).toBe(200);
  await expect(upload(user, padded(MOST_IMAGE_BYTES + 1))).rejects.toThrow(/413 .*5 MB/);
});

test('a small file of too many pixels is refused', async () => {
  const huge = await plain(8001, 8000).png({ compressionLevel: 1 }).toBuffer();
  await expect(upload(await server.signIn(), huge)).rejects.toThrow(/413 .*64 megapixels/);
});

test('a user can upload 30 images an hour', async () => {
  const user = await server.signIn();
  for (let count = 0; count < 30; count++) await upload(user);
  await expect(upload(user)).rejects.toThrow(/429 .*30 images an hour/);
});

test("a post takes only its author's upload, and only one post takes it", async () => {
  const [author, other, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
  const body = { text: 'See the figure', imageUrl: await upload(author) };
  const ownerless = await admin.call(uploadQuestionImage, asFile());
  await expect(other.call(createPost, { body })).rejects.toThrow(/400 .*Attach it again/);
  await expect(admin.call(createPost, { body: { ...body, ...ownerless } })).rejects.toThrow('400');
  expect(await author.call(createPost, { body })).toMatchObject(body);
  await expect(author.call(createPost, { body })).rejects.toThrow('400');
  await expect(author.call(uploadQuestionImage, asFile())).rejects.toThrow('403');
});

test('an image stays through an edit of the text, and goes when replaced or with its post', async () => {
  const author = await server.signIn();
  const [first, second] = [await upload(author), await upload(author)];
  const params = await author.call(createPost, { body: { text: 'One', imageUrl: first } });
  await author.call(editPost, { params, body: { text: 'Two' } });
  await author.call(editPost, { params, body: { text: 'Three', imageUrl: first } });
  await expect(author.call(editPost, { params, body: { imageUrl: '/images/none' } })).rejects.toThrow('400');
  expect(await statusOf(first)).toBe(200);
  await author.call(editPost, { params, body: { imageUrl: second } });
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  await author.call(deletePost, { params });
  expect(await statusOf(second)).toBe(404);
});

test('uploads that nothing uses go after a day', async () => {
  const admin = await server.signInAdmin();
  const forQuestion = async () => (await admin.call(uploadQuestionImage, asFile())).imageUrl;
  const urls = [await upload(admin), await forQuestion(), await upload(admin), await forQuestion()];
  await admin.call(createPost, { body: { text: 'Kept', imageUrl: urls[0] } });
  const [id = ''] = await addQuestions(server, 1);
  await server.core.db.update(questions).set({ imageUrl: urls[1] }).where(eq(questions.id, id));
  const after = async (milliseconds: number) => {
    server.clock.advance(milliseconds);
    await server.runJobs('forget unused images');
    return Promise.all(urls.map(statusOf));
  };
  expect(await after(DAY)).toEqual([200, 200, 200, 200]);
  expect(await after(1)).toEqual([200, 200, 404, 404]);
});
