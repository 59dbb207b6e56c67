import { defineHttpEndpoint } from '../core/endpoints';
import { serveMedia } from './serveMedia';

export const mediaEndpoints = {
  getMedia: defineHttpEndpoint({ cors: true }, serveMedia),
};
