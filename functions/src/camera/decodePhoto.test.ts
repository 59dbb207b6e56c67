import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBlankImage } from '../../../tests/support/cameraPhotos';
import { getOutcome } from '../../../tests/support/getOutcome';
import { decodePhoto } from './decodePhoto';

function decodeBytes(bytes) {
  return decodePhoto(bytes.toString('base64'));
}

async function readDecodedMetadata(image) {
  return sharp(await decodeBytes(await image.jpeg().toBuffer())).metadata();
}

test('downscales a photo to 1024 px', async () => {
  expect(await readDecodedMetadata(createBlankImage(2048, 1024))).toMatchObject(
    { width: 1024, height: 512 },
  );
});

test('applies the EXIF orientation', async () => {
  const image = createBlankImage(800, 600).withMetadata({ orientation: 6 });

  expect(await readDecodedMetadata(image)).toMatchObject({
    width: 600,
    height: 800,
  });
});

test('removes EXIF data', async () => {
  const image = createBlankImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

  expect((await readDecodedMetadata(image)).exif).toBeUndefined();
});

test.each([
  ['an empty file', ''],
  ['text', 'not a photo'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_name, content) => {
  expect(await getOutcome(decodeBytes(Buffer.from(content)))).toBe(
    'invalidPhoto',
  );
});

test('refuses a truncated JPEG', async () => {
  const bytes = await createBlankImage().jpeg().toBuffer();

  expect(await getOutcome(decodeBytes(bytes.subarray(0, 1000)))).toBe(
    'invalidPhoto',
  );
});

test('refuses a file over 5 MB', async () => {
  expect(await getOutcome(decodeBytes(Buffer.alloc(5_000_001)))).toBe(
    'photoTooLarge',
  );
});

test('refuses an image over 25 megapixels', async () => {
  const bytes = await createBlankImage(5001, 5000).jpeg().toBuffer();

  expect(await getOutcome(decodeBytes(bytes))).toBe('photoTooLarge');
});
