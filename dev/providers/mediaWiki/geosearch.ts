import {
  getBoundsCenter,
  getDistanceM,
  getOffset,
  isInsideBounds,
  positionSchema,
  type Position,
} from '@hereabouts/contracts';
import { MediaWikiError, type ApiCall } from './ApiCall';
import type { StoredPage, Wiki } from './wiki';

interface SearchArea {
  center: Position;
  isInside(position: Position): boolean;
}

const MIN_RADIUS_M = 10;

function parseBox(text: string, maxRadiusM: number): SearchArea {
  const [north, west, south, east] = text.split('|').map(Number);
  if (!(north > south && east > west)) {
    throw new MediaWikiError('invalid-bbox', 'Invalid bounding box');
  }
  const size = getOffset({ lat: south, lon: west }, { lat: north, lon: east });
  if (size.eastM * size.northM > 4 * maxRadiusM ** 2) {
    throw new MediaWikiError('toobig', 'Bounding box is too big');
  }
  const bounds = { north, west, south, east };
  return {
    center: getBoundsCenter(bounds),
    isInside: (position) => isInsideBounds(position, bounds),
  };
}

function parseCircle(
  text: string,
  radiusM: number,
  maxRadiusM: number,
): SearchArea {
  const [lat, lon] = text.split('|').map(Number);
  const center = { lat, lon };
  if (!positionSchema.safeParse(center).success) {
    throw new MediaWikiError('invalid-coord', 'Invalid coordinate provided');
  }
  if (radiusM < MIN_RADIUS_M || radiusM > maxRadiusM) {
    throw new MediaWikiError(
      'outofrange',
      `The radius ${radiusM} must be between ${MIN_RADIUS_M} and ${maxRadiusM}.`,
    );
  }
  return {
    center,
    isInside: (position) => getDistanceM(center, position) <= radiusM,
  };
}

/** Returns the nearest page first. */
export function searchByPosition(wiki: Wiki, call: ApiCall): StoredPage[] {
  const maxRadiusM = wiki.site === 'wikivoyage' ? 20_000 : 10_000;
  const box = call.getText('ggsbbox');
  const area = box
    ? parseBox(box, maxRadiusM)
    : parseCircle(
        call.getRequiredText('ggscoord'),
        call.getInteger('ggsradius', 500),
        maxRadiusM,
      );
  return wiki.pages
    .flatMap((page) =>
      page.position && area.isInside(page.position)
        ? [{ page, distanceM: getDistanceM(area.center, page.position) }]
        : [],
    )
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, call.getLimit('ggslimit', 10, 500))
    .map(({ page }) => page);
}
