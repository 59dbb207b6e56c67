export const questionEndpoints = {};
