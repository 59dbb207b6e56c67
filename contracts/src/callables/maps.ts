import { z } from 'zod';
import { COLOR_SCHEMES } from '../design/palette';
import { emptySchema } from './common';

/** The tiles' licences require both notices on every map. */
export const MAP_ATTRIBUTIONS = [
  { notice: '© OpenMapTiles', url: 'https://www.openmaptiles.org/' },
  { notice: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

export const tileAccessSchema = z.object({
  /** URLs with `{z}`, `{x}`, `{y}` and a signed token, per colour scheme. */
  urlTemplates: z.record(z.enum(COLOR_SCHEMES), z.string()),
  expiresAt: z.iso.datetime(),
});
export type TileAccess = z.infer<typeof tileAccessSchema>;

export const mapContracts = {
  getTileAccess: { request: emptySchema, response: tileAccessSchema },
};
