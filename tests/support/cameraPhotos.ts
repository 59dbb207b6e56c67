import sharp from 'sharp';
import { getProjectPath } from '../../scripts/projectPaths';

/** A sample photo as if taken from another spot: cropped, skewed and darker. */
export async function createVisitorPhoto(fileName: string) {
  const cropped = await sharp(getProjectPath('dev/sample/photos', fileName))
    .resize(700, 700)
    .toBuffer();
  return sharp(cropped)
    .affine([1, 0.12, 0.05, 0.9], { background: 'grey' })
    .modulate({ brightness: 0.8 })
    .jpeg()
    .toBuffer();
}

export function createBlankImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'wheat' } });
}
