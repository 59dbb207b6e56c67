export const cameraEndpoints = {};
