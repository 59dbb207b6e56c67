import type {
  Dataset,
  ImageFile,
  OsmElement,
  WikiPage,
} from '../providers/dataset';
import { PHOTOS } from '../sample/photoFiles';

const SAMPLE_PHOTOS = Object.values(PHOTOS);

/**
 * Gives a sample photo to each geotagged article and to each element that links
 * to Wikipedia or Wikidata. Each subject gets its own file name, so that its
 * photo is a separate download.
 */
export function addSamplePhotos(dataset: Dataset): Dataset {
  const filesBySubject = new Map<string, ImageFile>();

  function assignFileName(subject: string): string {
    const index = filesBySubject.size;
    const file = filesBySubject.get(subject) ?? {
      ...SAMPLE_PHOTOS[index % SAMPLE_PHOTOS.length],
      name: `Sample photo of corpus place ${index}.jpg`,
    };
    filesBySubject.set(subject, file);
    return file.name;
  }

  function addPhotoTag(element: OsmElement): OsmElement {
    const { tags } = element;
    const subject = tags?.wikidata ?? tags?.wikipedia;
    if (!subject) {
      return element;
    }
    return {
      ...element,
      tags: { ...tags, wikimedia_commons: `File:${assignFileName(subject)}` },
    };
  }

  function addLeadImage(page: WikiPage): WikiPage {
    const subject = page.wikidataId ?? `${page.language}:${page.title}`;
    return page.position
      ? { ...page, imageName: assignFileName(subject) }
      : page;
  }

  const osmElements = dataset.osmElements.map(addPhotoTag);
  const wikiPages = dataset.wikiPages.map(addLeadImage);
  const imageFiles = [...dataset.imageFiles, ...filesBySubject.values()];
  return { ...dataset, osmElements, wikiPages, imageFiles };
}
