import type { Candidate } from '../candidates/candidate';
import { listClaimedTexts } from '../itemProperties';

const JPEG_PATTERN = /\.jpe?g$/i;
/** Often maps or logos, so they follow the JPEG files. SVG files always are. */
const OTHER_RASTER_PATTERN = /\.(png|webp|tiff?)$/i;

/** Commons file names that show the place, best first. */
export function listImageNames({
  articles,
  item,
  listings,
  feature,
}: Candidate): string[] {
  const fileNames = [
    ...Object.values(articles).map(({ imageName }) => imageName),
    ...listClaimedTexts(item, 'image'),
    ...Object.values(listings).map(({ imageName }) => imageName),
    ...['wikimedia_commons', 'image'].map(
      (key) => feature?.tags[key]?.match(/^File:(.+)/)?.[1],
    ),
    ...listClaimedTexts(item, 'nightImage'),
  ].flatMap((fileName) => fileName?.replaceAll('_', ' ') ?? []);
  return [JPEG_PATTERN, OTHER_RASTER_PATTERN].flatMap((pattern) =>
    [...new Set(fileNames)].filter((fileName) => pattern.test(fileName)),
  );
}
