import type { PlaceCategory } from '@hereabouts/contracts';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  worship: 'church-outline',
  castle: 'castle',
  museum: 'bank-outline',
  ruins: 'pillar',
  memorial: 'candle',
  artwork: 'palette-outline',
  park: 'tree-outline',
  bridge: 'bridge',
  street: 'road-variant',
  viewpoint: 'binoculars',
  building: 'office-building-outline',
  area: 'city-variant-outline',
  other: 'map-marker-outline',
};
