export const liturgyRoutes = {};
