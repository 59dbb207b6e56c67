import { z } from 'zod';
import { positionSchema } from '../geometry/position';

/** A map element, or a Wikidata item, article or listing without one. */
export const placeIdSchema = z
  .string()
  .max(400)
  .regex(
    /^((node|way|relation)\/[1-9]\d*|wikidata\/Q[1-9]\d*|(wikipedia|voyage)\/.+)$/,
  );

/** Selects a place's icon, and varies the stops of a suggested route. */
const placeCategorySchema = z.enum([
  'worship',
  'castle',
  'museum',
  'ruins',
  'memorial',
  'artwork',
  'park',
  'bridge',
  'street',
  'viewpoint',
  'building',
  'area',
  'other',
]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

/** Wikimedia Commons' English name. Other licences have language-neutral codes. */
export const PUBLIC_DOMAIN_LICENSE = 'Public domain';

const photoCreditSchema = z.object({
  author: z.string().optional(),
  license: z.string(),
  url: z.string(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

/** A place in one language. Districts and towns have the category `area`. */
export const placeSchema = positionSchema.extend({
  id: placeIdSchema,
  name: z.string(),
  category: placeCategorySchema,
  localizedType: z.string(),
  /** Absent at sea. */
  countryCode: z.string().optional(),
  localizedCountry: z.string().optional(),
  /** Encoded polylines: closed rings or open lines. Empty for a point. */
  outline: z.array(z.string()),
  areaM2: z.number(),
  /** How well known the place is, from 0 to 1. */
  importance: z.number(),
  photoUrl: z.string().optional(),
  thumbnailUrl: z.string().optional(),
  photoCredit: photoCreditSchema.optional(),
  wikidataId: z.string().optional(),
  wikiTitle: z.string().optional(),
  voyageTitle: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;
