export const episodeEndpoints = {};
