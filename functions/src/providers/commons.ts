import type { PhotoCredit } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { queryTitles } from './mediaWiki';

/** One of Wikimedia's standard thumbnail widths. */
export const PHOTO_WIDTH_PX = 960;
/** Some `Artist` fields contain a whole licence notice. */
const MAX_AUTHOR_LENGTH = 100;

export interface Photo {
  fileName: string;
  /** A thumbnail on an image host, at most `PHOTO_WIDTH_PX` wide. */
  url: string;
  credit: PhotoCredit;
}

const metadataFieldSchema = z
  .object({ value: z.coerce.string() })
  .transform(({ value }) => value)
  .optional();

const pageSchema = z.object({
  title: z.string(),
  imageinfo: z
    .array(
      z.object({
        thumburl: z.string().optional(),
        descriptionurl: z.string().optional(),
        extmetadata: z
          .object({
            Artist: metadataFieldSchema,
            Attribution: metadataFieldSchema,
            LicenseShortName: metadataFieldSchema,
            NonFree: metadataFieldSchema,
          })
          // PHP serializes empty metadata as an array.
          .catch({}),
      }),
    )
    .default([]),
});

async function convertAuthorToText(html: string): Promise<string | undefined> {
  const { convert } = await import('html-to-text');
  const text = convert(html, {
    wordwrap: false,
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
      { selector: '[style*="display: none"]', format: 'skip' },
    ],
  })
    .replace(/\s+/g, ' ')
    .trim();
  return text.length > MAX_AUTHOR_LENGTH
    ? `${text.slice(0, MAX_AUTHOR_LENGTH)}…`
    : text || undefined;
}

/** Omits files that are missing, non-free or without a known licence. */
export async function fetchPhotos(
  dependencies: Dependencies,
  fileNames: string[],
): Promise<Map<string, Photo>> {
  const pages = await queryTitles(
    dependencies,
    { project: 'commons' },
    fileNames.map((fileName) => `File:${fileName}`),
    {
      prop: 'imageinfo',
      iiprop: 'url|extmetadata',
      iiurlwidth: String(PHOTO_WIDTH_PX),
      iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|NonFree',
    },
    pageSchema,
  );
  const photos = new Map<string, Photo>();
  for (const fileName of fileNames) {
    const { thumburl, descriptionurl, extmetadata } =
      pages.get(`File:${fileName}`)?.imageinfo[0] ?? {};
    const { Artist, Attribution, LicenseShortName, NonFree } =
      extmetadata ?? {};
    if (
      thumburl &&
      descriptionurl &&
      LicenseShortName &&
      NonFree?.toLowerCase() !== 'true'
    ) {
      const author = await convertAuthorToText(Attribution || Artist || '');
      photos.set(fileName, {
        fileName,
        url: thumburl,
        credit: { author, license: LicenseShortName, url: descriptionurl },
      });
    }
  }
  return photos;
}
