export const atlasRoutes = {};
