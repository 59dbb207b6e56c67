import { Router } from 'express';
import sharp from 'sharp';
import type { Dataset, ImageFile } from './dataset';
import { requireUserAgent } from './userAgent';

export interface ImageLink {
  source: string;
  width: number;
  height: number;
}

/** Wikimedia renders thumbnails at these widths only. */
const STANDARD_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280, 1920, 3840];

export async function getOriginalLink(
  serverUrl: string,
  file: ImageFile,
): Promise<ImageLink> {
  const { width, height } = await sharp(file.filePath).metadata();
  return {
    source: `${serverUrl}/images/${encodeURIComponent(file.name)}`,
    width,
    height,
  };
}

/** Like the API, reports `width` but links to the next standard width. */
export async function getThumbnailLink(
  serverUrl: string,
  file: ImageFile,
  width: number,
): Promise<ImageLink> {
  const original = await getOriginalLink(serverUrl, file);
  const standardWidth = STANDARD_WIDTHS.find((value) => value >= width);
  if (!standardWidth || width >= original.width) {
    return original;
  }
  return {
    source: `${original.source}/${standardWidth}px.jpg?utm_content=thumbnail`,
    width,
    height: Math.round((original.height * width) / original.width),
  };
}

export function createImageRouter({ imageFiles }: Dataset): Router {
  const router = Router().use(requireUserAgent(403));
  router.get('/:name{/:"width"px.jpg}', async ({ params }, response) => {
    const { name, width } = params as { name: string; width?: string };
    const file = imageFiles.find((imageFile) => imageFile.name === name);
    if (!file) {
      response.sendStatus(404);
    } else if (width === undefined) {
      response.sendFile(file.filePath, { dotfiles: 'allow' });
    } else if (STANDARD_WIDTHS.includes(Number(width))) {
      const thumbnail = sharp(file.filePath).resize({
        width: Number(width),
        withoutEnlargement: true,
      });
      response.type('jpeg').send(await thumbnail.toBuffer());
    } else {
      response.sendStatus(400);
    }
  });
  return router;
}
