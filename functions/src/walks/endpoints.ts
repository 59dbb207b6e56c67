export const walkEndpoints = {};
