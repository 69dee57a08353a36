export const hymnsRoutes = {};
