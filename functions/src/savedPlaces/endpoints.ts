export const savedPlaceEndpoints = {};
