export const shareEndpoints = {};
