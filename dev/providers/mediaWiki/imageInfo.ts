import type { ImageFile } from '../dataset';
import { getOriginalLink, getThumbnailLink } from '../images';
import type { ApiCall } from './ApiCall';
import { filterByKeys, type PageResult, type Wiki } from './wiki';

export const FILE_PREFIX = 'File:';

async function getUrlFields(
  serverUrl: string,
  file: ImageFile,
  width: number,
): Promise<object> {
  const original = await getOriginalLink(serverUrl, file);
  const thumbnail =
    width > 0 ? await getThumbnailLink(serverUrl, file, width) : undefined;
  return {
    url: original.source,
    descriptionurl: file.descriptionUrl,
    thumburl: thumbnail?.source,
    thumbwidth: thumbnail?.width,
    thumbheight: thumbnail?.height,
  };
}

function getCreditMetadata(file: ImageFile): object {
  const source = 'commons-desc-page';
  return {
    Artist: {
      value: `<a href="${file.descriptionUrl}">${file.author}</a>`,
      source,
    },
    LicenseShortName: { value: file.license, source },
  };
}

export async function addImageInfo(
  results: PageResult[],
  call: ApiCall,
  wiki: Wiki,
): Promise<void> {
  const properties = call.getList('iiprop') ?? [];
  const width = call.getInteger('iiurlwidth', 0);
  const metadataNames = call.getList('iiextmetadatafilter');
  for (const { title, fields } of results) {
    const file = wiki.imageFiles.find(
      ({ name }) => FILE_PREFIX + name === title,
    );
    if (file) {
      // A Commons file has no page on other wikis, but it has `imageinfo` there.
      fields.missing = wiki.site === 'commons' ? undefined : true;
      fields.imageinfo = [
        {
          ...(properties.includes('url') &&
            (await getUrlFields(call.url.origin, file, width))),
          ...(properties.includes('extmetadata') && {
            extmetadata: filterByKeys(getCreditMetadata(file), metadataNames),
          }),
        },
      ];
    }
  }
}
