export const routeEndpoints = {};
